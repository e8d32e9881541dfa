import { memo, type ReactElement } from 'react';
import { Circle, Path, Svg, type Linecap } from 'react-native-svg';

import type { DrawingPath } from '../drawing/drawing';
import { drawPolygons, drawSegments } from '../drawing/paths';
import { centerViewport, convertToView, createFitItems, getFitScale } from '../drawing/viewport';
import { getBounds, getBoundsCenter } from '../engine/geometry/bounds';
import type { Point } from '../engine/geometry/point';
import { getEdges } from '../engine/geometry/polygon';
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
  const frame = { minX: 0, minY: 0, maxX: width, maxY: height };
  const bounds = getBounds(vertices);
  const fitItems = createFitItems(
    [
      { x: bounds.minX, y: bounds.minY },
      { x: bounds.maxX, y: bounds.maxY },
    ],
    MARGIN,
  );
  const viewport = centerViewport(fitItems, frame, getFitScale(fitItems, frame));
  const edges = getEdges(vertices);
  const center = getBoundsCenter(bounds);
  const hips = hasRoof ? vertices.map((end) => ({ start: center, end })) : [];
  const houseEdges = houseEdgeIndexes.map((index) => edges[index]);
  const selectedEdges = edges.filter((edge) => edge.index === selectedEdgeIndex);

  const linePaint = { stroke: colors.beam, strokeWidth: 1.25 };
  const housePaint = { stroke: colors.ledger, strokeWidth: 3.5 };
  const selectionPaint = { stroke: colors.accent, strokeWidth: 5 };
  const paths: (DrawingPath & { strokeLinecap?: Linecap })[] = [
    drawPolygons([vertices], viewport, { ...linePaint, fill: colors.joist }),
    drawSegments(hips, viewport, linePaint),
    { ...drawSegments(houseEdges, viewport, housePaint), strokeLinecap: 'square' },
    { ...drawSegments(selectedEdges, viewport, selectionPaint), strokeLinecap: 'round' },
  ];

  return (
    <Svg width={width} height={height}>
      {paths.map(
        ({ data, ...paint }, index) =>
          data !== '' && <Path key={index} d={data} strokeLinejoin="round" {...paint} />,
      )}
      {hasHandles &&
        vertices
          .map((vertex) => convertToView(vertex, viewport))
          .map(({ x, y }, index) => (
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
