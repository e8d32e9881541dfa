import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Illustration } from '../../drawing/illustration/isometric';
import type { Point } from '../../engine/geometry/point';

/** Space around the bounds for stroke widths, as a fraction of their width. */
const MARGIN_FRACTION = 0.01;

function formatPathData(paths: Point[][]): string {
  return paths
    .map((points) => `M${points.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`)
    .join('');
}

type IllustrationViewProps = { illustration: Illustration; style?: StyleProp<ViewStyle> };

/** Fits a decorative illustration into the box that `style` defines. */
export function IllustrationView({
  illustration: { bounds, layers },
  style,
}: IllustrationViewProps): ReactElement {
  const width = bounds.maxX - bounds.minX;
  const height = bounds.maxY - bounds.minY;
  const margin = width * MARGIN_FRACTION;
  const viewBox = [
    bounds.minX - margin,
    bounds.minY - margin,
    width + 2 * margin,
    height + 2 * margin,
  ];
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox.join(' ')} style={StyleSheet.absoluteFill}>
        {layers.map(({ color, opacity, strokeWidth, paths }, index) => (
          <Path
            key={index}
            d={formatPathData(paths)}
            {...(strokeWidth
              ? {
                  fill: 'none',
                  stroke: color,
                  strokeOpacity: opacity,
                  strokeWidth,
                  strokeLinejoin: 'round',
                }
              : { fill: color, fillOpacity: opacity })}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
