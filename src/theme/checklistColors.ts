import tinycolor from 'tinycolor2';

function createChecklistColor(fill: string) {
  const onFill = tinycolor.mostReadable(fill, ['#000000', '#FFFFFF']);
  return { fill, onFill: onFill.toHexString() };
}

/** The web catalog's colors by color index, each with the text color that is readable on it. */
export const checklistColors = {
  1: createChecklistColor('#FF944A'),
  2: createChecklistColor('#FF00FF'),
  3: createChecklistColor('#FFF700'),
  4: createChecklistColor('#00B54A'),
  5: createChecklistColor('#00B5FF'),
  6: createChecklistColor('#9C529C'),
  7: createChecklistColor('#0000FF'),
  8: createChecklistColor('#00FF00'),
  9: createChecklistColor('#FF0000'),
};
