import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckReport, CheckStatus } from '../../engine/checks/issue';
import { formatCount } from '../../engine/units/format';
import { PremiumOffer } from '../../project/premium/premium-offer';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

const STATUS_MESSAGES: Record<CheckStatus, string> = {
  fail: 'Do not build this deck as drawn. The parts that fail are red on the plan and in 3D. Change them in Properties and run the check again.',
  warn: 'Nothing fails, but something needs your attention before you build.',
  pass: 'Every checked part of this deck is within its limits.',
};

/** Shows the verdict, which is free, and offers the details, which are not rendered. */
export function FreeCheckSummary({ report }: { report: CheckReport }): ReactElement {
  const issueCount = report.issueGroups.length;
  return (
    <>
      <Text>{STATUS_MESSAGES[report.status]}</Text>
      <PremiumOffer
        feature="issue_detail"
        title={issueCount > 0 ? 'See why, and how to fix it' : 'See how much margin you have'}
        message="Premium shows each measurement beside its limit from the building code."
      >
        <View style={styles.preview}>
          {issueCount > 0 && (
            <ListRow label={formatCount(issueCount, 'issue')} value="Details locked" />
          )}
          <ListRow
            label={formatCount(report.passedRules.length, 'passed rule')}
            value="Margins locked"
          />
        </View>
      </PremiumOffer>
    </>
  );
}

const styles = StyleSheet.create({ preview: { alignSelf: 'stretch' } });
