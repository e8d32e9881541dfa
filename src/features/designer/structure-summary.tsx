import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DECKING_LABELS,
  formatBeamSize,
  formatLumberSize,
  SPECIES_LABELS,
} from '../../engine/design/labels';
import { LAYOUT_SPACINGS_MM } from '../../engine/members/lumber';
import type { StairFlight } from '../../engine/stairs/stair-flight';
import { formatCount, formatLength, formatShortLength } from '../../engine/units/format';
import type { Units } from '../../engine/units/units';
import { getFraming } from '../../project/engine-cache';
import { useProject, useProjectActions } from '../../project/project-context';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

function formatStairs(flights: StairFlight[], units: Units): string {
  if (flights.length === 0) return 'None';
  const risers = formatCount(flights[0].risers, 'riser');
  return flights.length === 1
    ? `${risers}, ${formatLength(flights[0].widthMm, units)} wide`
    : `${flights.length} sets of ${risers}`;
}

export function StructureSummary(): ReactElement {
  const { design, units } = useProject();
  const { setPropertiesOpen } = useProjectActions();
  const { properties } = design;
  const { members, stairFlights } = getFraming(design);
  const postCount = members.filter(({ type }) => type === 'post' || type === 'stair_post').length;
  return (
    <View>
      <View style={styles.header}>
        <Text variant="subheading" role="heading">
          Structure
        </Text>
        <Button
          variant="plain"
          label="Edit"
          accessibilityLabel="Edit structure"
          onPress={() => setPropertiesOpen(true)}
          style={styles.editButton}
        />
      </View>
      <ListRow label="Height" value={formatLength(properties.heightMm, units)} />
      <ListRow label="Wood" value={SPECIES_LABELS[properties.species]} />
      <ListRow
        label="Joists"
        value={`${formatLumberSize(properties.joistSize)} at ${formatShortLength(LAYOUT_SPACINGS_MM[properties.joistSpacingMm], units)}`}
      />
      <ListRow label="Beams" value={formatBeamSize(properties)} />
      <ListRow
        label="Posts"
        value={
          postCount === 0
            ? 'None, beams on piers'
            : `${postCount}, each ${formatLumberSize(properties.postSize)}`
        }
      />
      <ListRow label="Decking" value={DECKING_LABELS[properties.deckingType]} />
      <ListRow label="Load" value={`${properties.liveLoadPsf} + ${properties.deadLoadPsf} psf`} />
      <ListRow label="Railing" value={properties.railing ? 'On' : 'Off'} />
      <ListRow label="Stairs" value={formatStairs(stairFlights, units)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  editButton: { justifyContent: 'flex-end' },
});
