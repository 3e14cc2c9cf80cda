import { screen } from '@testing-library/react-native';
import { createFixtureEdition } from '../sampleEditions/fixtureEdition';
import { addCircle, findReference } from './checklistSteps';
import { openTab } from './controls';
import type { TestApp } from './launchTestApp';
import { FRAME_CENTER, layOutMap } from './mapSteps';
import { renderApp } from './render';
import { startTestApp } from './startTestApp';

const edition = createFixtureEdition({
  circles: [
    { id: 1, name: 'Aster', spaceNo: 5 },
    { id: 2, name: 'Birch', spaceNo: 5, side: 'b' },
    { id: 3, name: 'Cedar', spaceNo: 6 },
    { id: 4, name: 'Dahlia', block: 'B', spaceNo: 5 },
    { id: 5, name: 'Elm', block: 'あ', spaceNo: 3 },
    { id: 6, name: 'Fern', day: 2, spaceNo: 5 },
    { id: 7, name: 'Ginkgo', block: 'ア', spaceNo: 1 },
  ],
});

// Offsets in dp from side a of A-05, where the map opens when Aster is checked.
export const ASTER_CUT = { x: FRAME_CENTER.x + 60, y: FRAME_CENTER.y };
export const CEDAR_SPACE = { x: FRAME_CENTER.x, y: FRAME_CENTER.y - 44 };
export const DAHLIA_SPACE = { x: FRAME_CENTER.x + 167, y: FRAME_CENTER.y };

/** Starts an app with `circleIds` in its checklist, and opens its Map tab. */
export async function openMap(
  circleIds: number[] = [],
  { visitedIds = [] }: { visitedIds?: number[] } = {},
): Promise<TestApp> {
  const app = await startTestApp({ edition, kinds: ['data'] });
  for (const circleId of circleIds) {
    await addCircle(app, circleId);
  }
  for (const circleId of visitedIds) {
    await app.stores.checklist
      .getState()
      .setVisited(await findReference(app, circleId), true);
  }
  await renderApp(app);
  await openTab('Map');
  await layOutMap();
  return app;
}

/** Finds the mini-map of the open circle detail screen. */
export function findDetail(spaceCode: string) {
  return screen.findByRole('button', { name: `Show ${spaceCode} on the map` });
}
