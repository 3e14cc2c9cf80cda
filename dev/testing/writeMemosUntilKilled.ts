import assert from 'node:assert/strict';
import { createServices } from '@/services/createServices';
import { createStores } from '@/stores/createStores';
import { createNodeAdapters } from '../node/createNodeAdapters';

const CIRCLE_COUNT = 20;
const MAX_EDIT_COUNT = 100_000;

/**
 * Types numbered memos in the app stored in `directory`, and prints
 * `<circle ID> <edit number>` at the moment at which the screen would show "Saved".
 */
async function writeMemos(directory: string) {
  const adapters = createNodeAdapters({ directory });
  // Startup and edits send no request, so the API URL is unused.
  const stores = createStores(await createServices('', adapters));
  await stores.startup.getState().startApp();
  const { scope } = stores.checklist.getState();
  const { editMemo, flushMemos } = stores.memoDrafts.getState();

  for (
    let editNumber = 0;
    scope && editNumber < MAX_EDIT_COUNT;
    editNumber += 1
  ) {
    const circleId = editNumber % CIRCLE_COUNT;
    editMemo(scope, { circleId, circle: null }, String(editNumber));
    await flushMemos();
    if (stores.memoDrafts.getState().drafts.size === 0) {
      console.log(`${circleId} ${editNumber}`);
    }
  }
}

const [directory] = process.argv.slice(2);
assert(directory, 'Usage: writeMemosUntilKilled.ts <directory>');
void writeMemos(directory);
