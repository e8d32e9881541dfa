import CircleCheck from 'lucide-react-native/icons/circle-check';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';

import { IssueCard } from './issue-card';
import { PassedRules } from './passed-rules';
import type { CheckReport, IssueGroup } from '../../engine/checks/issue';
import type { DeckDesign } from '../../engine/design/deck-design';
import { describePropertyChanges } from '../../engine/sizing/describe-changes';
import { fixAllIssues, UNRESOLVED_FAILURE_MESSAGE } from '../../engine/sizing/fix-all';
import { FIX_STRATEGIES } from '../../engine/sizing/fix-strategies';
import { useProject, useProjectActions, useProjectState } from '../../project/project-context';
import { useRunCheck } from '../../project/use-run-check';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useAsyncAction } from '../../ui/use-async-action';
import { waitForPaint } from '../../ui/wait-for-paint';

type CheckDetailsProps = {
  report: CheckReport;
  onHighlight: (group: IssueGroup) => void;
  onFixApplied: () => void;
};

/** The issues with their fixes, and the passing rules. */
export function CheckDetails({
  report,
  onHighlight,
  onFixApplied,
}: CheckDetailsProps): ReactElement {
  const { design, units } = useProject();
  const { commitDesign, undoEdit } = useProjectActions();
  const highlightedGroup = useProjectState((state) => state.highlightedIssueGroup);
  const runCheck = useRunCheck();
  const [appliedFix, setAppliedFix] = useState<{ design: DeckDesign; changes: string[] }>();

  function applyFix(fixedDesign: DeckDesign): void {
    const changes = describePropertyChanges(design.properties, fixedDesign.properties, units);
    if (changes.length === 0) {
      toast.info('Nothing more can be fixed automatically');
      return;
    }
    commitDesign(fixedDesign);
    runCheck();
    setAppliedFix({ design: fixedDesign, changes });
    onFixApplied();
  }

  function undoFix(): void {
    undoEdit();
    runCheck();
  }

  const { runAction: fixAll, isRunning: isFixing } = useAsyncAction(
    async () => {
      await waitForPaint();
      const result = fixAllIssues(design);
      applyFix(result.design);
      if (result.report.status === 'fail') toast.error(UNRESOLVED_FAILURE_MESSAGE);
    },
    () => toast.error('Couldn’t fix the deck automatically'),
  );

  return (
    <>
      {appliedFix?.design === design && (
        <Banner
          tone="pass"
          icon={CircleCheck}
          title="Fix applied"
          message={appliedFix.changes.join('\n')}
          action={{ label: 'Undo fix', onPress: undoFix }}
        />
      )}
      {report.issueGroups.some((group) => group.rule in FIX_STRATEGIES) && (
        <Button icon={WandSparkles} label="Fix all" isBusy={isFixing} onPress={fixAll} />
      )}
      {report.issueGroups.map((group) => (
        <IssueCard
          key={`${group.rule}-${group.severity}`}
          group={group}
          isHighlighted={
            group.rule === highlightedGroup?.rule && group.severity === highlightedGroup.severity
          }
          onHighlight={() => onHighlight(group)}
          onApplyFix={applyFix}
        />
      ))}
      <PassedRules report={report} />
    </>
  );
}
