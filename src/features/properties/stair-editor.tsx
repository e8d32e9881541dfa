import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { EdgePicker } from './edge-picker';
import { LengthPropertyField } from './length-property-field';
import { getEditErrorMessage, type EditResult } from '../../editor/edit-result';
import { setStairEdge } from '../../editor/set-stair-edge';
import {
  getMaxStairWidthMm,
  getStairEdge,
  moveStair,
  removeStair,
  setStairWidth,
} from '../../editor/stair-edits';
import type { DeckDesign } from '../../engine/design/deck-design';
import { STAIR_WIDTH_RANGE_MM } from '../../engine/design/limits';
import { getRiserCount } from '../../engine/stairs/layout-stairs';
import { formatCount, formatShortLength } from '../../engine/units/format';
import { useProjectActions, useProjectState } from '../../project/project-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

type StairEditorProps = { design: DeckDesign; stairIndex: number };

/** Compares only what the editor displays, so that other property changes do not render it. */
function arePropsEqual(previous: StairEditorProps, next: StairEditorProps): boolean {
  return (
    previous.stairIndex === next.stairIndex &&
    previous.design.vertices === next.design.vertices &&
    previous.design.houseEdgeIndexes === next.design.houseEdgeIndexes &&
    previous.design.properties.stairs === next.design.properties.stairs &&
    previous.design.properties.heightMm === next.design.properties.heightMm
  );
}

export const StairEditor = memo(function StairEditor({
  design,
  stairIndex,
}: StairEditorProps): ReactElement {
  const units = useProjectState((state) => state.project.units);
  const { updateDesign } = useProjectActions();
  const { heightMm, stairs } = design.properties;
  const stair = stairs[stairIndex];
  const title = stairs.length > 1 ? `Stairs ${stairIndex + 1}` : 'Stairs';
  const riserCount = getRiserCount(heightMm);
  const edgeLengthMm = getStairEdge(design, stairIndex).lengthMm;

  function applyEdit(editDesign: (design: DeckDesign) => EditResult): void {
    updateDesign((latestDesign) => {
      const { design: editedDesign, error } = editDesign(latestDesign);
      if (error) toast.error(getEditErrorMessage(error, units));
      return error ? latestDesign : editedDesign;
    });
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
          onPress={() => updateDesign((latestDesign) => removeStair(latestDesign, stairIndex))}
        />
      </View>
      <EdgePicker
        label="Stair edge"
        design={design}
        units={units}
        minLengthMm={STAIR_WIDTH_RANGE_MM.min}
        edgeIndex={stair.edgeIndex}
        onChange={(edgeIndex) =>
          applyEdit((latestDesign) => setStairEdge(latestDesign, stairIndex, edgeIndex))
        }
      />
      <LengthPropertyField
        label="Stair width"
        range={{ min: STAIR_WIDTH_RANGE_MM.min, max: getMaxStairWidthMm(design, stairIndex) }}
        value={stair.widthMm}
        onChange={(widthMm) =>
          updateDesign((latestDesign) => setStairWidth(latestDesign, stairIndex, widthMm))
        }
      />
      <LengthPropertyField
        label="Distance from the corner"
        hint="You can also slide the stairs on the plan"
        range={{ min: 0, max: Math.max(0, edgeLengthMm - stair.widthMm) }}
        value={stair.offsetMm}
        onChange={(offsetMm) =>
          applyEdit((latestDesign) => moveStair(latestDesign, stairIndex, offsetMm))
        }
      />
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
