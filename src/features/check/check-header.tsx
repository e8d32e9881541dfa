import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHECK_STATUS_TITLES, formatIssueCounts } from '../../engine/checks/describe-report';
import type { CheckReport } from '../../engine/checks/issue';
import { getCheckBadgeProps } from '../../project/check-badge';
import type { Project } from '../../protocol/project-schema';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const MINUTE_MS = 60_000;

function CheckAge({ runAt }: { runAt: string }): string {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(interval);
  }, []);
  const runAtMs = Date.parse(runAt);
  return nowMs - runAtMs < MINUTE_MS
    ? 'just now'
    : formatDistanceStrict(runAtMs, nowMs, { addSuffix: true });
}

type CheckHeaderProps = { project: Project; report: CheckReport | null };

export function CheckHeader({ project, report }: CheckHeaderProps): ReactElement {
  const { icon, tone, label } = getCheckBadgeProps(project);
  const { lastCheck } = project;
  const pendingTitle = lastCheck ? 'Check not current' : 'Not checked yet';
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="heading" role="heading">
          {report ? CHECK_STATUS_TITLES[report.status] : pendingTitle}
        </Text>
        {lastCheck && (
          <Text variant="caption" color="textMuted">
            {report ? formatIssueCounts(report) : label} · Checked{' '}
            <CheckAge runAt={lastCheck.runAt} />
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
