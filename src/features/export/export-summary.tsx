import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanDetailsCard } from './plan-details-card';
import { CHECK_STATUS_TITLES, formatIssueCounts } from '../../engine/checks/describe-report';
import type { CheckStatus } from '../../engine/checks/issue';
import { formatCount } from '../../engine/units/format';
import { CHECK_NOT_CURRENT_TITLE } from '../../plan-set/check-status';
import { findLotError } from '../../plan-set/lot';
import { PAGE_SIZES } from '../../plan-set/page/page-layout';
import { getCheckBadgeProps } from '../../project/check-badge';
import { getCurrentCheckReport } from '../../project/check-state';
import { PremiumBadge } from '../../project/premium/premium-badge';
import { useProject } from '../../project/project-context';
import { switchProjectTab } from '../../project/project-tabs';
import { useRunCheck } from '../../project/use-run-check';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

type ExportSummaryProps = {
  /** undefined until the sheets are drawn. */
  sheetCount: number | undefined;
  isUnlocked: boolean;
  onEditDetails: () => void;
};

const COVER_STATEMENTS: Record<CheckStatus, string> = {
  pass: 'The plans include the results.',
  warn: 'The plans include the results.',
  fail: 'The cover says not to build this deck as drawn.',
};

function CheckBanner(): ReactElement {
  const project = useProject();
  const runCheck = useRunCheck();
  const report = getCurrentCheckReport(project);
  if (!report) {
    return (
      <Banner
        tone="warn"
        icon={TriangleAlert}
        title={CHECK_NOT_CURRENT_TITLE}
        message="Every sheet says so until you run it."
        action={{ label: 'Run check', onPress: runCheck }}
      />
    );
  }
  const { tone, icon } = getCheckBadgeProps(project);
  const reviewAction = { label: 'Review', onPress: () => switchProjectTab(project.id, 'check') };
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={CHECK_STATUS_TITLES[report.status]}
      message={`${formatIssueCounts(report)}. ${COVER_STATEMENTS[report.status]}`}
      action={report.status === 'pass' ? undefined : reviewAction}
    />
  );
}

export function ExportSummary({
  sheetCount,
  isUnlocked,
  onEditDetails,
}: ExportSummaryProps): ReactElement {
  const { design, units, planDetails } = useProject();
  const lotError = planDetails.lot && findLotError(design, planDetails.lot, units);
  const facts = [
    'PDF',
    `${PAGE_SIZES[units].name} landscape`,
    sheetCount && formatCount(sheetCount, 'sheet'),
  ];
  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.titleRow}>
          <Text variant="heading" role="heading">
            Plan set
          </Text>
          {!isUnlocked && <PremiumBadge />}
        </View>
        <Text color="textMuted">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
      {!isUnlocked && (
        <Text>
          Share, print and e-mail these plans with Premium. Saving an image of the deck plan is
          free.
        </Text>
      )}
      <CheckBanner />
      {lotError && (
        <Banner
          tone="warn"
          icon={TriangleAlert}
          title="Site plan left out"
          message={`${lotError.message}.`}
          action={{ label: 'Edit lot', onPress: onEditDetails }}
        />
      )}
      <PlanDetailsCard onPress={onEditDetails} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
