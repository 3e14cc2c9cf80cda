import tinycolor from 'tinycolor2';
import { checklistColors } from './checklistColors';
import { darkColors, lightColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS = ['background', 'surface', 'fill', 'sheet', 'accentSoft'];
const TEXT_PAIRS = [
  ...['text', 'muted', 'accent', 'danger'].flatMap(text =>
    BACKGROUNDS.map(background => [text, background]),
  ),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['danger', 'dangerSoft'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives all text a contrast of 4.5 in the %s theme', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) =>
      tinycolor.readability(colors[text], colors[background]) <
      MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});

it('gives the number on each checklist color a contrast of 4.5', () => {
  const failingColors = Object.values(checklistColors).filter(
    ({ fill, onFill }) =>
      tinycolor.readability(fill, onFill) < MIN_TEXT_CONTRAST,
  );
  expect(failingColors).toEqual([]);
});
