// The faces are DiceBear's "Lorelei" style, by Lisa Wischofsky (CC0 1.0).
import { createAvatar } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';
import { loadImage, type Image } from '@napi-rs/canvas';

import { getCyclicValue } from '../random';

const HAIR_COLORS = [
  ...['3b2a20', 'e58b9b', '24386b', 'c98a3d', '26242b', '7d62b8', '3f9184'],
  ...['b8402e', '6b4630', 'e9c46a', '5b8fd0', 'b9bdc9', 'e2763c', '8a3556'],
];
const SKIN_COLORS = ['fff3e8', 'fff3e8', 'ffeadb', 'fbdfc8', 'efc7a4'];

/** The variants that suit a comic's cover: full hair, a friendly expression, no sunglasses. */
const VARIANTS: lorelei.Options = {
  eyes: [
    'variant02',
    'variant04',
    'variant06',
    'variant15',
    'variant19',
    'variant21',
    'variant23',
    'variant24',
  ],
  eyebrows: [
    'variant01',
    'variant02',
    'variant06',
    'variant07',
    'variant09',
    'variant12',
  ],
  mouth: ['happy01', 'happy02', 'happy05', 'happy08', 'happy13'],
  glasses: ['variant01', 'variant03', 'variant04'],
};
const HAIR_STYLES = [
  'variant13',
  'variant21',
  'variant15',
  'variant06',
  'variant11',
  'variant42',
  'variant19',
  'variant35',
  'variant16',
  'variant20',
  'variant48',
  'variant23',
  'variant26',
  'variant40',
  'variant14',
  'variant30',
  'variant32',
  'variant18',
  'variant10',
  'variant24',
  'variant29',
  'variant46',
  'variant12',
] as const;

/** Renders face number `faceIndex` on a transparent square of `size` pixels. */
export function renderFace(faceIndex: number, size: number): Promise<Image> {
  const avatar = createAvatar(lorelei, {
    seed: `face ${faceIndex}`,
    size,
    flip: faceIndex % 3 === 2,
    hair: [getCyclicValue(HAIR_STYLES, faceIndex)],
    hairColor: [getCyclicValue(HAIR_COLORS, faceIndex)],
    skinColor: SKIN_COLORS,
    ...VARIANTS,
    beardProbability: 0,
    glassesProbability: 14,
    hairAccessoriesProbability: 0,
  });
  return loadImage(Buffer.from(avatar.toString()));
}
