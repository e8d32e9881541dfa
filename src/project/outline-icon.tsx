import { memo, type ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { getBounds, getBoundsCenter } from '../engine/geometry/bounds';
import type { Point } from '../engine/geometry/point';
import { useColors } from '../ui/theme';

/** Space around the outline for strokes and handles, in points. */
const MARGIN = 5;

type OutlineIconProps = {
  vertices: Point[];
  houseEdgeIndexes: number[];
  selectedEdgeIndex?: number;
  hasRoof?: boolean;
  hasHandles?: boolean;
  width: number;
  height: number;
};

function formatPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** A small plan of an outline and its house edges. */
export const OutlineIcon = memo(function OutlineIcon({
  vertices,
  houseEdgeIndexes,
  selectedEdgeIndex,
  hasRoof,
  hasHandles,
  width,
  height,
}: OutlineIconProps): ReactElement {
  const colors = useColors();
  const bounds = getBounds(vertices);
  const planCenter = getBoundsCenter(bounds);
  const scale = Math.min(
    (width - 2 * MARGIN) / (bounds.maxX - bounds.minX),
    (height - 2 * MARGIN) / (bounds.maxY - bounds.minY),
  );
  const center = { x: width / 2, y: height / 2 };
  const points = vertices.map(({ x, y }) => ({
    x: center.x + (x - planCenter.x) * scale,
    y: center.y + (y - planCenter.y) * scale,
  }));
  const formatEdge = (index: number): string =>
    formatPolyline([points[index], points[(index + 1) % points.length]]);

  return (
    <Svg width={width} height={height}>
      <Path
        d={`${formatPolyline(points)}Z`}
        fill={colors.joist}
        stroke={colors.beam}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
      {hasRoof && (
        <Path
          d={points.map((point) => formatPolyline([center, point])).join('')}
          stroke={colors.beam}
          strokeWidth={1.25}
        />
      )}
      {houseEdgeIndexes.length > 0 && (
        <Path
          d={houseEdgeIndexes.map(formatEdge).join('')}
          stroke={colors.ledger}
          strokeWidth={3.5}
          strokeLinecap="square"
        />
      )}
      {selectedEdgeIndex !== undefined && (
        <Path
          d={formatEdge(selectedEdgeIndex)}
          stroke={colors.accent}
          strokeWidth={5}
          strokeLinecap="round"
        />
      )}
      {hasHandles &&
        points.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3}
            fill={colors.surface}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
        ))}
    </Svg>
  );
});
