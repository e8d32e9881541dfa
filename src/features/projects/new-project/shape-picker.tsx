import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SHAPES, type Shape } from '../../../engine/design/deck-design';
import { SHAPE_LABELS } from '../../../engine/design/labels';
import { createTemplateDesign, getDefaultAttachment } from '../../../engine/design/templates';
import { OutlineIcon } from '../../../project/outline-icon';
import { OptionGrid } from '../../../ui/option-grid';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';

const MIN_COLUMN_WIDTH = 112;
const MAX_COLUMN_COUNT = 4;
const ICON_ASPECT_RATIO = 1.6;

function ShapeIcon({ shape, height }: { shape: Shape; height: number }): ReactElement {
  const { vertices, houseEdgeIndexes } = createTemplateDesign({
    shape,
    attachment: getDefaultAttachment(shape),
  });
  return (
    <OutlineIcon
      vertices={vertices}
      houseEdgeIndexes={houseEdgeIndexes}
      hasRoof={shape === 'gazebo'}
      hasHandles={shape === 'custom'}
      width={height * ICON_ASPECT_RATIO}
      height={height}
    />
  );
}

type ShapePickerProps = { value: Shape; onChange: (shape: Shape) => void };

export function ShapePicker(props: ShapePickerProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
  );
  return (
    <OptionGrid
      {...props}
      label="Shape"
      values={SHAPES}
      labels={SHAPE_LABELS}
      columnCount={Math.max(1, columnCount)}
      optionStyle={styles.option}
      renderOption={(shape) => (
        <>
          <ShapeIcon shape={shape} height={columnCount === MAX_COLUMN_COUNT ? 60 : 44} />
          <Text variant="caption" weight="semibold" align="center">
            {SHAPE_LABELS[shape]}
          </Text>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
