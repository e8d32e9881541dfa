import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { CheckDetails } from './check-details';
import { CheckHeader } from './check-header';
import { CheckPrompt } from './check-prompt';
import { FreeCheckSummary } from './free-check-summary';
import { CHECK_DISCLAIMER } from '../../engine/checks/describe-report';
import type { IssueGroup } from '../../engine/checks/issue';
import { getCurrentCheckReport } from '../../project/check-state';
import { usePremiumGate } from '../../project/premium/use-premium-gate';
import { useProject } from '../../project/project-context';
import { useHasLargeText } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';

export function CheckPanel({
  onHighlight,
}: {
  onHighlight: (group: IssueGroup) => void;
}): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const project = useProject();
  const report = getCurrentCheckReport(project);
  const { isUnlocked } = usePremiumGate('issue_detail');
  const isDisclaimerPinned = !useHasLargeText();
  const disclaimer = (
    <Text variant="caption" color="textMuted" style={isDisclaimerPinned && styles.pinnedDisclaimer}>
      {CHECK_DISCLAIMER}
    </Text>
  );
  return (
    <>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <CheckHeader project={project} report={report} />
        {!report && <CheckPrompt isStale={project.lastCheck !== null} />}
        {report && !isUnlocked && <FreeCheckSummary report={report} />}
        {report && isUnlocked && (
          <CheckDetails
            report={report}
            onHighlight={onHighlight}
            onFixApplied={() => scrollRef.current?.scrollTo({ y: 0 })}
          />
        )}
        {!isDisclaimerPinned && disclaimer}
      </ScrollView>
      {isDisclaimerPinned && disclaimer}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.lg, padding: SPACING.xl },
  pinnedDisclaimer: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
