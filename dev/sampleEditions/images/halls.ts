import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

import { getHallLabel } from '../hallNames';
import type { SampleBlock, SampleEntrance, SampleHall } from '../types';
import { TABLE_SIZE, WALL_INSET } from '../venue';
import { loadFont } from './fonts';
import { encodePng } from './png';

const INK_COLOR = '#404040';
const TABLE_LINE_COLOR = '#909090';
const BLOCK_CODE_COLOR = '#1E7A3C';
const WALL_THICKNESS = 8;
const ENTRANCE_WIDTH = 96;

/** Per wall, the rotation that points an upward arrow into the hall. */
const ENTRANCE_ANGLES = { bottom: 0, left: Math.PI / 2, right: -Math.PI / 2 };

/** Renders a hall image as the catalog's are: opaque, dark lines on white. */
export function renderHall(hall: SampleHall): Promise<Buffer> {
  const canvas = drawHall(hall);
  const context = canvas.getContext('2d');
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, hall.width, hall.height);
  return encodePng(canvas);
}

/** Renders a hall image as a data archive holds it: lines on a transparent background. */
export function renderTransparentHall(hall: SampleHall): Promise<Buffer> {
  return drawHall(hall).encode('png');
}

function drawHall(hall: SampleHall): Canvas {
  const canvas = createCanvas(hall.width, hall.height);
  const context = canvas.getContext('2d');
  context.fillStyle = INK_COLOR;
  context.textAlign = 'center';
  drawWalls(context, hall);
  hall.entrances.forEach(entrance => drawEntrance(context, entrance));
  hall.blocks.forEach(block => drawBlock(context, block));
  context.fillStyle = INK_COLOR;
  context.textAlign = 'left';
  context.font = loadFont('SampleBold', 26);
  context.fillText(
    hall.district + getHallLabel(hall),
    WALL_INSET + 14,
    WALL_INSET + 36,
  );
  return canvas;
}

function drawWalls(context: SKRSContext2D, hall: SampleHall): void {
  const inset = WALL_INSET - WALL_THICKNESS / 2;
  context.strokeStyle = INK_COLOR;
  context.lineWidth = WALL_THICKNESS;
  context.strokeRect(
    inset,
    inset,
    hall.width - 2 * inset,
    hall.height - 2 * inset,
  );
}

function drawEntrance(context: SKRSContext2D, entrance: SampleEntrance): void {
  const angle = ENTRANCE_ANGLES[entrance.wall];
  const halfWidth = ENTRANCE_WIDTH / 2;
  context.save();
  context.translate(entrance.x, entrance.y);
  context.rotate(angle);
  context.fillRect(-halfWidth - 4, -8, ENTRANCE_WIDTH + 8, WALL_THICKNESS + 16);
  context.clearRect(-halfWidth, -9, ENTRANCE_WIDTH, WALL_THICKNESS + 18);
  context.beginPath();
  context.moveTo(0, -6);
  context.lineTo(12, 10);
  context.lineTo(-12, 10);
  context.fill();
  context.translate(0, entrance.wall === 'bottom' ? -26 : -42);
  context.rotate(-angle);
  context.font = loadFont('SampleBold', 18);
  context.fillText('出入口', 0, 7);
  context.restore();
}

function drawBlock(context: SKRSContext2D, block: SampleBlock): void {
  context.strokeStyle = TABLE_LINE_COLOR;
  context.lineWidth = 2;
  context.fillStyle = INK_COLOR;
  context.font = loadFont('SampleMedium', 16);
  for (const { x, y, spaceNo } of block.tables) {
    context.strokeRect(x, y, TABLE_SIZE, TABLE_SIZE);
    context.fillText(
      String(spaceNo).padStart(2, '0'),
      x + TABLE_SIZE / 2,
      y + TABLE_SIZE / 2 + 6,
    );
  }
  context.fillStyle = BLOCK_CODE_COLOR;
  context.font = loadFont('SampleBold', 30);
  for (const { x, y } of block.labelCenters) {
    context.fillText(block.code.normalize('NFKC'), x, y + 11);
  }
}
