import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

const PASTEL_COLORS = [
  ...['#FFD6E0', '#CDE7FF', '#FFF0B3', '#CFF0E0', '#E0D6FF', '#FFDFC4'],
  ...['#C9EEF2', '#DDEBC5', '#F9D9F5'],
];

/** Each pattern draws around the origin, out to this distance. */
const PATTERN_RADIUS = 220;

type DrawPattern = (context: SKRSContext2D) => void;

const PATTERNS: DrawPattern[] = [
  drawDots,
  drawStripes,
  drawRays,
  drawGingham,
  drawRings,
];

/** Renders every combination of pattern and pastel color. */
export function renderBackgrounds(width: number, height: number): Canvas[] {
  return PATTERNS.flatMap(drawPattern =>
    PASTEL_COLORS.map(color => {
      const canvas = createCanvas(width, height);
      const context = canvas.getContext('2d');
      context.fillStyle = color;
      context.fillRect(0, 0, width, height);
      context.translate(width / 2, height / 2);
      context.fillStyle = context.strokeStyle = 'rgba(255, 255, 255, 0.55)';
      drawPattern(context);
      return canvas;
    }),
  );
}

function listOffsets(step: number): number[] {
  return Array.from(
    { length: Math.ceil((2 * PATTERN_RADIUS) / step) },
    (_, index) => index * step - PATTERN_RADIUS,
  );
}

function drawDots(context: SKRSContext2D): void {
  context.rotate(Math.PI / 4);
  for (const x of listOffsets(20)) {
    for (const y of listOffsets(20)) {
      context.beginPath();
      context.arc(x, y, 4, 0, 2 * Math.PI);
      context.fill();
    }
  }
}

function drawStripes(context: SKRSContext2D): void {
  context.rotate(-Math.PI / 4);
  drawBars(context, 28);
}

function drawGingham(context: SKRSContext2D): void {
  context.globalAlpha = 0.7;
  drawBars(context, 32);
  context.rotate(Math.PI / 2);
  drawBars(context, 32);
}

function drawBars(context: SKRSContext2D, step: number): void {
  for (const x of listOffsets(step)) {
    context.fillRect(x, -PATTERN_RADIUS, step / 2, 2 * PATTERN_RADIUS);
  }
}

function drawRays(context: SKRSContext2D): void {
  const rayCount = 18;
  for (let index = 0; index < rayCount; index++) {
    context.rotate((2 * Math.PI) / rayCount);
    context.beginPath();
    context.moveTo(0, 0);
    context.arc(0, 0, PATTERN_RADIUS, 0, Math.PI / rayCount);
    context.fill();
  }
}

function drawRings(context: SKRSContext2D): void {
  context.lineWidth = 11;
  for (const radius of listOffsets(24).filter(offset => offset > 0)) {
    context.beginPath();
    context.arc(0, 0, radius, 0, 2 * Math.PI);
    context.stroke();
  }
}
