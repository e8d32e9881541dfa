import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect, Svg, Text } from 'react-native-svg';

import { FONT_FAMILIES, useColors } from '../../ui/theme';

// These cards are decorative. Their coordinates are view box units and describe no real deck.

const CARD_WIDTH = 200;
/** Space for the rotation and the shadow. */
const CARD_MARGIN = 12;

type SampleCardProps = { title: string; height: number; rotationDeg: number; children: ReactNode };

function SampleCard({ title, height, rotationDeg, children }: SampleCardProps): ReactElement {
  const colors = useColors();
  const viewBox = [
    -CARD_MARGIN,
    -CARD_MARGIN,
    CARD_WIDTH + 2 * CARD_MARGIN,
    height + 2 * CARD_MARGIN,
  ];
  return (
    <Svg width="100%" height="100%" viewBox={viewBox.join(' ')}>
      <G transform={`rotate(${rotationDeg} ${CARD_WIDTH / 2} ${height / 2})`}>
        <Rect y={4} width={CARD_WIDTH} height={height} rx={16} fill="black" opacity={0.07} />
        <Rect
          width={CARD_WIDTH}
          height={height}
          rx={14}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Text x={16} y={30} fontFamily={FONT_FAMILIES.semibold} fontSize={17} fill={colors.text}>
          {title}
        </Text>
        {children}
      </G>
    </Svg>
  );
}

export function CheckSampleCard(): ReactElement {
  const colors = useColors();
  return (
    <SampleCard title="Span fixed" height={70} rotationDeg={-3}>
      <Circle cx={173} cy={24} r={12} fill={colors.passFill} />
      <Path
        d="M167.5 24l4 4 7-8"
        fill="none"
        stroke={colors.pass}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={16} y={46} width={168} height={8} rx={4} fill={colors.fill} />
      <Rect x={16} y={46} width={112} height={8} rx={4} fill={colors.pass} />
      <Rect x={144} y={42} width={2} height={16} fill={colors.text} />
    </SampleCard>
  );
}

const BOARD_YS = [42, 60, 78];
const CUTS = [
  { x: 16, y: 42, width: 104 },
  { x: 122, y: 42, width: 54 },
  { x: 16, y: 60, width: 62 },
  { x: 80, y: 60, width: 62 },
  { x: 144, y: 60, width: 36 },
  { x: 16, y: 78, width: 76 },
  { x: 94, y: 78, width: 76 },
];

export function CutListSampleCard(): ReactElement {
  const colors = useColors();
  return (
    <SampleCard title="Less waste" height={106} rotationDeg={3}>
      {BOARD_YS.map((y) => (
        <Rect key={y} x={16} y={y} width={168} height={12} rx={3} fill={colors.fill} />
      ))}
      {CUTS.map((cut, index) => (
        <Rect key={index} {...cut} height={12} rx={3} fill={colors.joist} />
      ))}
    </SampleCard>
  );
}

const OUTLINE_PATH = 'M22 58H178V110H116V138H22Z';
const JOIST_PATH =
  'M35 58v80m13-80v80m13-80v80m13-80v80m14-80v80m14-80v80m15-80v52m12-52v52m13-52v52m12-52v52m13-52v52';
const BEAM_PATH = 'M22 126H116M116 99H178';
const DIMENSION_PATH = 'M22 47H178M22 43v8M178 43v8';
const POST_PATH = 'M30 123h6v6h-6zM66 123h6v6h-6zM102 123h6v6h-6zM122 96h6v6h-6zM166 96h6v6h-6z';

export function PlanSampleCard(): ReactElement {
  const colors = useColors();
  return (
    <SampleCard title="Framing plan" height={156} rotationDeg={4}>
      <Rect x={144} y={14} width={42} height={21} rx={6} fill={colors.accent} />
      <Text
        x={165}
        y={29}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={12}
        fill={colors.onAccent}
      >
        PDF
      </Text>
      <Path d={DIMENSION_PATH} stroke={colors.textMuted} />
      <Path d={OUTLINE_PATH} fill={colors.deckFill} />
      <Path d={JOIST_PATH} stroke={colors.joist} strokeWidth={2.5} />
      <Path d={BEAM_PATH} stroke={colors.beam} strokeWidth={4} />
      <Path d={POST_PATH} fill={colors.text} />
      <Path d={OUTLINE_PATH} fill="none" stroke={colors.text} strokeWidth={1.5} />
    </SampleCard>
  );
}
