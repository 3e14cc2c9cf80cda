import type { EditionImages, SampleEdition } from '../types';
import { renderCuts } from './cuts';
import { renderTransparentHall } from './halls';

/** Renders every hall image and cut into memory. */
export async function renderEditionImages(
  edition: SampleEdition,
): Promise<EditionImages> {
  const images: EditionImages = {
    hallsById: new Map(),
    cutsByCircleId: new Map(),
  };
  for (const hall of edition.halls) {
    images.hallsById.set(hall.id, await renderTransparentHall(hall));
  }
  for await (const { circleId, png } of renderCuts(edition.circles)) {
    if (png !== null) {
      images.cutsByCircleId.set(circleId, png);
    }
  }
  return images;
}
