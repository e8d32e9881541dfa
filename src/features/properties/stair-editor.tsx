import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { EdgePicker } from './edge-picker';
import { LengthPropertyField } from './length-property-field';
import { removeStair, setStairWidth } from '../../editor/stair-edits';
import type { DeckDesign, Stair } from '../../engine/design/deck-design';
import { STAIR_WIDTH_RANGE_MM } from '../../engine/design/limits';
import { updateProperties } from '../../engine/design/update-properties';
import { getEdges } from '../../engine/geometry/polygon';
import { getRiserCount } from '../../engine/stairs/layout-stairs';
import { findStairOnEdge } from '../../engine/stairs/stair-placement';
import { formatCount, formatShortLength } from '../../engine/units/format';
import { useProject, useProjectActions } from '../../project/project-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export function StairEditor({
  stair,
  stairIndex,
}: {
  stair: Stair;
  stairIndex: number;
}): ReactElement {
  const { design, units } = useProject();
  const { commitDesign } = useProjectActions();
  const { heightMm, stairs } = design.properties;
  const title = stairs.length > 1 ? `Stairs ${stairIndex + 1}` : 'Stairs';
  const riserCount = getRiserCount(heightMm);
  const edgeLengthMm = getEdges(design.vertices)[stair.edgeIndex].lengthMm;

  function replaceStair(nextStair: Stair): DeckDesign {
    return updateProperties(design, {
      stairs: stairs.map((other) => (other === stair ? nextStair : other)),
    });
  }

  function moveToEdge(edgeIndex: number): void {
    if (edgeIndex === stair.edgeIndex) return;
    const movedStair = findStairOnEdge(removeStair(design, stairIndex), edgeIndex);
    if (movedStair)
      commitDesign(setStairWidth(replaceStair(movedStair), stairIndex, stair.widthMm));
    else toast.error('There is no room for stairs on that edge');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {`${formatCount(riserCount, 'riser')} of ${formatShortLength(heightMm / riserCount, units)}`}
          </Text>
        </View>
        <IconButton
          icon={Trash}
          label={`Remove ${title.toLowerCase()}`}
          onPress={() => commitDesign(removeStair(design, stairIndex))}
        />
      </View>
      <EdgePicker
        label="Stair edge"
        design={design}
        units={units}
        minLengthMm={STAIR_WIDTH_RANGE_MM.min}
        edgeIndex={stair.edgeIndex}
        onChange={moveToEdge}
      />
      <LengthPropertyField
        label="Stair width"
        range={STAIR_WIDTH_RANGE_MM}
        value={stair.widthMm}
        onChange={(widthMm) => commitDesign(setStairWidth(design, stairIndex, widthMm))}
      />
      <LengthPropertyField
        label="Distance from the corner"
        hint="You can also slide the stairs on the plan"
        range={{ min: 0, max: Math.max(0, edgeLengthMm - stair.widthMm) }}
        value={stair.offsetMm}
        onChange={(offsetMm) => commitDesign(replaceStair({ ...stair, offsetMm }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
