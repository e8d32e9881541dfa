import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { estimateTextWidth } from '../../drawing/labels';
import type { CutRow, CutSegment } from '../../engine/materials/cut-sections';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING, useColors } from '../../ui/theme';

const BAR_HEIGHT = 28;
const KERF_WIDTH = 2;
const HATCH_SPACING = 8;
/** The size of the caption variant. */
const LABEL_FONT_SIZE = 13;

export function doesLabelFit({ lengthMm, label }: CutSegment, pointsPerMm: number): boolean {
  return estimateTextWidth(label, LABEL_FONT_SIZE) + KERF_WIDTH <= lengthMm * pointsPerMm;
}

function createHatchPath(width: number): string {
  const lineCount = Math.ceil((width + BAR_HEIGHT) / HATCH_SPACING);
  return Array.from(
    { length: lineCount },
    (_, index) => `M${index * HATCH_SPACING} 0l${-BAR_HEIGHT} ${BAR_HEIGHT}`,
  ).join('');
}

type CutBarProps = { row: CutRow; pointsPerMm: number };

/** Draws one board to scale: its cuts from the left, then the hatched offcut. */
export function CutBar({ row, pointsPerMm }: CutBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const width = row.stockLengthMm * pointsPerMm;
  const { startMm, lengthMm } = row.segments[row.segments.length - 1];
  const offcutWidth = Math.max(0, width - (startMm + lengthMm) * pointsPerMm);
  return (
    <View aria-hidden style={[styles.board, { width }]}>
      <Svg width={offcutWidth} height={BAR_HEIGHT} style={styles.offcut}>
        <Path
          d={createHatchPath(offcutWidth)}
          stroke={colors.textMuted}
          strokeOpacity={0.25}
          strokeWidth={2}
        />
      </Svg>
      {row.segments.map((segment, index) => (
        <View
          key={segment.startMm}
          style={[
            styles.segment,
            index > 0 && styles.kerf,
            { left: segment.startMm * pointsPerMm, width: segment.lengthMm * pointsPerMm },
          ]}
        >
          <View style={styles.wood}>
            {doesLabelFit(segment, pointsPerMm) && (
              // The bar is a drawing of fixed height. The row repeats its labels as scalable text.
              <Text variant="caption" weight="semibold" allowFontScaling={false} numberOfLines={1}>
                {segment.label}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

/** At 70% opacity the wood color gives text a contrast of 4.5 in both color schemes. */
const WOOD_ALPHA_HEX = 'b3';

const useStyles = createThemedStyles((colors) => ({
  board: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: SPACING.xs,
  },
  offcut: { alignSelf: 'flex-end', backgroundColor: colors.background },
  segment: { position: 'absolute', top: 0, bottom: 0 },
  kerf: { paddingLeft: KERF_WIDTH },
  wood: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${colors.joist}${WOOD_ALPHA_HEX}`,
  },
}));
