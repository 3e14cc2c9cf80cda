import { createCanvas, type Image, type SKRSContext2D } from '@napi-rs/canvas';

import { getCyclicValue } from '../random';
import type { SampleCircle } from '../types';
import { renderBackgrounds } from './backgrounds';
import { renderFace } from './faces';
import { loadFont } from './fonts';
import { encodePng } from './png';

const CUT_WIDTH = 211;
const CUT_HEIGHT = 300;
const TITLE_HEIGHT = 50;
const TITLE_WIDTH = CUT_WIDTH - 20;
const FACE_SIZE = 290;
const INK_COLOR = '#1C1B18';

/** A prime, so that faces and backgrounds combine freely. */
const FACE_COUNT = 401;
/** The number of cuts that are being encoded at once. */
const BATCH_SIZE = 64;

interface RenderedCut {
  circleId: number;
  /** Null when the circle has no cut. */
  png: Buffer | null;
}

/** Yields the cuts in the order of `circles`. Each face is rendered once. */
export async function* renderCuts(
  circles: SampleCircle[],
): AsyncGenerator<RenderedCut> {
  const backgrounds = renderBackgrounds(CUT_WIDTH, CUT_HEIGHT - TITLE_HEIGHT);
  const faces = new Map<number, Promise<Image>>();
  const canvas = createCanvas(CUT_WIDTH, CUT_HEIGHT);
  const context = canvas.getContext('2d');

  async function renderCut({
    id,
    name,
    cutSeed,
  }: SampleCircle): Promise<RenderedCut> {
    if (cutSeed === null) {
      return { circleId: id, png: null };
    }
    const faceIndex = cutSeed % FACE_COUNT;
    const pendingFace =
      faces.get(faceIndex) ?? renderFace(faceIndex, FACE_SIZE);
    faces.set(faceIndex, pendingFace);
    const face = await pendingFace;
    // The stride gives consecutive seeds different patterns and colors.
    const background = getCyclicValue(backgrounds, cutSeed * 19);
    context.clearRect(0, 0, CUT_WIDTH, CUT_HEIGHT);
    context.drawImage(background, 0, TITLE_HEIGHT);
    context.drawImage(
      face,
      (CUT_WIDTH - FACE_SIZE) / 2,
      CUT_HEIGHT - FACE_SIZE + 22,
    );
    drawTitle(context, name);
    drawFrame(context);
    return { circleId: id, png: await encodePng(canvas) };
  }

  for (let start = 0; start < circles.length; start += BATCH_SIZE) {
    yield* await Promise.all(
      circles.slice(start, start + BATCH_SIZE).map(renderCut),
    );
  }
}

/** Draws the name on one line, condensed if needed, or on two lines if it is very long. */
function drawTitle(context: SKRSContext2D, name: string): void {
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, CUT_WIDTH, TITLE_HEIGHT);
  context.fillStyle = INK_COLOR;
  context.textAlign = 'center';
  context.font = loadFont('SampleBold', 26);
  const centerX = CUT_WIDTH / 2;
  if (context.measureText(name).width < TITLE_WIDTH * 1.7) {
    context.fillText(name, centerX, 36, TITLE_WIDTH);
    return;
  }
  const breakIndex = Math.ceil(name.length / 2);
  context.font = loadFont('SampleBold', 16);
  context.fillText(name.slice(0, breakIndex), centerX, 23, TITLE_WIDTH);
  context.fillText(name.slice(breakIndex), centerX, 42, TITLE_WIDTH);
}

function drawFrame(context: SKRSContext2D): void {
  context.strokeStyle = INK_COLOR;
  context.lineWidth = 2;
  context.strokeRect(1, 1, CUT_WIDTH - 2, CUT_HEIGHT - 2);
  context.fillRect(0, TITLE_HEIGHT - 1, CUT_WIDTH, 2);
}
