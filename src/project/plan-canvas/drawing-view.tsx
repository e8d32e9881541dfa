import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { useStore } from 'zustand';

import type { ViewportStore } from './viewport-store';
import type { Drawing, DrawingPath, Label } from '../../drawing/drawing';
import { drawGrid } from '../../drawing/plan/grid-layer';
import type { Units } from '../../engine/units/units';
import { FONT_FAMILIES, SPACING, useColors } from '../../ui/theme';

const PathView = memo(function PathView({
  data,
  fill = 'none',
  ...paint
}: DrawingPath): ReactElement {
  return <Path d={data} fill={fill} strokeLinejoin="round" {...paint} />;
});

const PathList = memo(function PathList({ paths }: Pick<Drawing, 'paths'>): ReactElement {
  return <>{paths.map((path, index) => path.data !== '' && <PathView key={index} {...path} />)}</>;
});

const LabelView = memo(function LabelView({
  text,
  center,
  width,
  height,
  style,
}: Label): ReactElement {
  const { fontSize, color, letterSpacing, fill, stroke = 'transparent' } = style;
  const position = { left: center.x - width / 2, top: center.y - height / 2, width, height };
  return (
    <View style={[styles.label, position, { backgroundColor: fill, borderColor: stroke }]}>
      {/* The theme has already applied the font scale, because the layout depends on it. */}
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.labelText, { fontSize, color, letterSpacing }]}
      >
        {text}
      </Text>
    </View>
  );
}, isEqual);

const LabelList = memo(function LabelList({ labels }: Pick<Drawing, 'labels'>): ReactElement {
  return (
    <>
      {labels.map((label, index) => (
        <LabelView key={index} {...label} />
      ))}
    </>
  );
});

type DrawingViewProps = {
  store: ViewportStore;
  /** Drawn at the store's scale with a zero offset, so that a pan only translates it. */
  drawing: Drawing;
  units: Units;
};

/** Labels are native text: react-native-svg would lay out their glyphs again on every frame. */
export function DrawingView({ store, drawing, units }: DrawingViewProps): ReactElement {
  const colors = useColors();
  const viewport = useStore(store, (state) => state.viewport);
  const size = useStore(store, (state) => state.content?.size);
  const { offsetX, offsetY } = viewport;
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={size?.width} height={size?.height}>
        {size && (
          <PathView {...drawGrid(size, units, viewport, { stroke: colors.grid, strokeWidth: 1 })} />
        )}
        <G transform={[1, 0, 0, 1, offsetX, offsetY]}>
          <PathList paths={drawing.paths} />
        </G>
      </Svg>
      <View
        style={[styles.layer, { transform: [{ translateX: offsetX }, { translateY: offsetY }] }]}
      >
        <LabelList labels={drawing.labels} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SPACING.sm,
  },
  labelText: { fontFamily: FONT_FAMILIES.semibold, includeFontPadding: false, userSelect: 'none' },
});
