import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRunCheck } from '../../project/use-run-check';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const CHECKED_PARTS = [
  { label: 'Joists', value: 'Span and overhang' },
  { label: 'Beams', value: 'Span and overhang' },
  { label: 'Posts', value: 'Height for their load' },
  { label: 'Footings', value: 'Size and depth' },
  { label: 'House connection', value: 'Fasteners and bracing' },
  { label: 'Decking', value: 'Joist spacing' },
  { label: 'Stairs and railing', value: 'Width, rise and fit' },
];

/** The content of the Check screen while there is no current result. */
export function CheckPrompt({ isStale }: { isStale: boolean }): ReactElement {
  const runCheck = useRunCheck();
  return (
    <>
      <Text color="textMuted">
        {isStale
          ? 'You changed the deck after the last check. Run it again before you build.'
          : 'Compare every part of your deck with the tables of the 2021 International Residential Code, and see where it needs reinforcement.'}
      </Text>
      <Button icon={ShieldCheck} label="Run check" onPress={runCheck} />
      <View>
        <Text variant="label" role="heading" style={{ paddingVertical: SPACING.md }}>
          What gets checked
        </Text>
        {CHECKED_PARTS.map((part) => (
          <ListRow key={part.label} {...part} />
        ))}
      </View>
    </>
  );
}
