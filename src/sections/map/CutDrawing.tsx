import { Circle, G, Image, Path, Rect, Text } from 'react-native-svg';
import { formatSpace, type CircleSummary } from '@/domain/catalog';
import type { ColorIndex } from '@/domain/checklist';
import { expandRect, type Rect as MapRect } from '@/domain/map/geometry';
import { MARKER_HEIGHT_RATIO } from '@/domain/map/markers';
import { wrapName } from '@/domain/map/wrapName';
import { useCutUri } from '@/hooks/useCutUri';
import { checklistColors } from '@/theme/checklistColors';
import { useTheme } from '@/theme/theme';
import { CUT_ASPECT_RATIO, DISPLAY_FONT, opacities } from '@/theme/tokens';
import { RegionSvg } from '@/ui/RegionSvg';

// The drawing's own units, in which the frame is 100 wide.
const FRAME = { x: 0, y: 0, width: 100, height: 100 * MARKER_HEIGHT_RATIO };
const IMAGE = { x: 5, y: 5, width: 90, height: 90 / CUT_ASPECT_RATIO };
const IMAGE_CENTER_Y = IMAGE.y + IMAGE.height / 2;
const BAND_CENTER_Y = (IMAGE.y + IMAGE.height + FRAME.height) / 2;
const CORNER_RADIUS = 10;
const SHADOW = { ...expandRect(FRAME, 1.5), y: 1.5 };
const SHADOW_MARGIN = 6;
const NAME_FONT_SIZE = 20;
const NAME_LINE_HEIGHT = 26;

interface Props {
  circle: CircleSummary;
  rect: MapRect;
  colorIndex: ColorIndex;
  isVisited: boolean;
  resolution: number;
}

/** A cut in a frame of its color, whose band holds the color's number and the space. */
export function CutDrawing({
  circle,
  rect,
  colorIndex,
  isVisited,
  resolution,
}: Props) {
  const { colors } = useTheme();
  const uri = useCutUri(circle);
  const { fill, onFill } = checklistColors[colorIndex];
  return (
    <RegionSvg
      testID={`map-cut-${circle.id}`}
      region={expandRect(rect, (SHADOW_MARGIN * rect.width) / FRAME.width)}
      viewBox={expandRect(FRAME, SHADOW_MARGIN)}
      resolution={resolution}
      zIndex={1}
    >
      <Rect {...SHADOW} rx={CORNER_RADIUS + 2} fill={colors.shadow} />
      <Rect {...FRAME} rx={CORNER_RADIUS} fill={fill} />
      <Rect {...IMAGE} rx={4} fill={colors.background} />
      {/* An SVG image reports no load error, so the name lies beneath it. */}
      <NameLines name={circle.name} />
      {uri !== null && (
        <Image {...IMAGE} href={{ uri }} preserveAspectRatio="none" />
      )}
      {isVisited && (
        <>
          <Rect
            {...IMAGE}
            rx={4}
            fill={colors.background}
            fillOpacity={1 - opacities.visited}
          />
          <Tick />
        </>
      )}
      <Circle cx={16} cy={BAND_CENTER_Y} r={10} fill={onFill} />
      <CenteredText x={16} y={BAND_CENTER_Y} size={17} fill={fill}>
        {String(colorIndex)}
      </CenteredText>
      <CenteredText x={62} y={BAND_CENTER_Y} size={22} fill={onFill}>
        {`${circle.blockCode}-${formatSpace(circle)}`}
      </CenteredText>
    </RegionSvg>
  );
}

/** Takes the place of a cut that is missing, unreadable or not downloaded. */
function NameLines({ name }: { name: string }) {
  const { colors } = useTheme();
  const lines = wrapName(name);
  return lines.map((line, index) => (
    <CenteredText
      key={index}
      x={FRAME.width / 2}
      y={IMAGE_CENTER_Y + (index - (lines.length - 1) / 2) * NAME_LINE_HEIGHT}
      size={NAME_FONT_SIZE}
      fill={colors.text}
    >
      {line}
    </CenteredText>
  ));
}

function Tick() {
  const { colors } = useTheme();
  return (
    <G
      testID="visited-tick"
      transform={`translate(${FRAME.width / 2} ${IMAGE_CENTER_Y})`}
    >
      <Circle r={29} fill={colors.accent} />
      <Path
        d="M-13 1 L-4 10 L13 -9"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

interface CenteredTextProps {
  x: number;
  y: number;
  size: number;
  fill: string;
  children: string;
}

function CenteredText({ x, y, size, fill, children }: CenteredTextProps) {
  // The baseline lies half a capital's height below the center.
  const baseline = y + 0.355 * size;
  return (
    <Text
      transform={`translate(${x} ${baseline})`}
      fill={fill}
      fontFamily={DISPLAY_FONT}
      fontSize={size}
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}
