import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import type { ColorIndex } from '@/domain/checklist';
import { checklistColors } from '@/theme/checklistColors';
import { useTheme } from '@/theme/theme';
import { DISPLAY_FONT } from '@/theme/tokens';

const WIDTH = 390;
const HEIGHT = 440;
const TABLE_SIZE = 45;
const TABLES_PER_BLOCK = 32;
const FADE_HEIGHT = 0.25;

const BLOCKS = [
  { code: 'A', x: 25 },
  { code: 'B', x: 192 },
  { code: 'C', x: 359 },
];

/** Each row has the table `spaceNo` on its right, and the table opposite on its left. */
const TABLE_ROWS = [13, 12, 11, 10, 9, 8, 7, 6].map((spaceNo, index) => ({
  spaceNo,
  y: index * TABLE_SIZE + (index < 4 ? -3 : 83),
}));

const MARKERS: { colorIndex: ColorIndex; x: number; y: number }[] = [
  { colorIndex: 5, x: 240, y: 146 },
  { colorIndex: 1, x: 104, y: 276 },
  { colorIndex: 4, x: 326, y: 286 },
];

/** A hall plan with a route between three checked circles. It fills its parent, cropped around its center. */
export function RouteIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {BLOCKS.map(block => (
          <BlockPlan key={block.code} {...block} />
        ))}
        <Path
          d={`M320 0V250H153V${HEIGHT}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray="2 13"
        />
        {MARKERS.map(marker => (
          <Marker key={marker.colorIndex} {...marker} />
        ))}
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.surface} />
            <Stop
              offset={FADE_HEIGHT}
              stopColor={colors.surface}
              stopOpacity={0}
            />
            <Stop
              offset={1 - FADE_HEIGHT}
              stopColor={colors.surface}
              stopOpacity={0}
            />
            <Stop offset={1} stopColor={colors.surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}

function BlockPlan({ code, x }: { code: string; x: number }) {
  const { colors } = useTheme();
  return (
    <G>
      {TABLE_ROWS.map(({ spaceNo, y }) => (
        <G key={spaceNo}>
          <Table x={x} y={y} spaceNo={TABLES_PER_BLOCK + 1 - spaceNo} />
          <Table x={x + TABLE_SIZE} y={y} spaceNo={spaceNo} />
        </G>
      ))}
      <Label
        x={x + TABLE_SIZE}
        y={220}
        size={38}
        fill={colors.accent}
        text={code}
      />
    </G>
  );
}

function Table({ x, y, spaceNo }: { x: number; y: number; spaceNo: number }) {
  const { colors } = useTheme();
  return (
    <G>
      <Rect
        transform={`translate(${x} ${y})`}
        width={TABLE_SIZE}
        height={TABLE_SIZE}
        fill={colors.background}
        stroke={colors.outline}
        strokeWidth={1.5}
      />
      <Label
        x={x + TABLE_SIZE / 2}
        y={y + TABLE_SIZE / 2}
        size={16}
        fill={colors.muted}
        text={String(spaceNo).padStart(2, '0')}
      />
    </G>
  );
}

function Marker({ colorIndex, x, y }: (typeof MARKERS)[number]) {
  const { colors } = useTheme();
  const { fill, onFill } = checklistColors[colorIndex];
  return (
    <G>
      <Circle cx={x} cy={y + 3} r={28} fill={colors.shadow} />
      <Circle
        cx={x}
        cy={y}
        r={25}
        fill={fill}
        stroke={colors.background}
        strokeWidth={4}
      />
      <Label x={x} y={y} size={26} fill={onFill} text={String(colorIndex)} />
    </G>
  );
}

interface LabelProps {
  x: number;
  y: number;
  size: number;
  fill: string;
  text: string;
}

/** Text centered on `x` and `y`. */
function Label({ x, y, size, fill, text }: LabelProps) {
  return (
    <Text
      transform={`translate(${x} ${y + size * 0.35})`}
      fill={fill}
      fontFamily={DISPLAY_FONT}
      fontSize={size}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
