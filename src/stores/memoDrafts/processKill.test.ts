import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { getEntry } from '@dev/testing/checklistSteps';
import { startTestApp } from '@dev/testing/startTestApp';

/** Sends SIGKILL to a writing process after `saveCount` saves, and returns the last saved edit number by circle ID. */
async function killDuringWrites(directory, saveCount) {
  const child = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', 'dev/testing/writeMemosUntilKilled.ts', directory],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const savedEdits = [];
  for await (const line of createInterface(child.stdout)) {
    if (savedEdits.push(line.split(' ').map(Number)) === saveCount) {
      child.kill('SIGKILL');
    }
  }
  expect(savedEdits.length).toBeGreaterThanOrEqual(saveCount);
  return new Map(savedEdits);
}

it.each([1, 17, 64, 150])(
  'loses no memo that showed "Saved" when the process is killed after %i saves',
  async saveCount => {
    const app = await startTestApp({ kinds: ['data'] });
    await app.kill();

    const savedEdits = await killDuringWrites(app.directory, saveCount);

    await app.start();
    const lostEdits = [...savedEdits].filter(
      ([circleId, editNumber]) =>
        !(Number(getEntry(app, circleId)?.memo) >= editNumber),
    );
    expect(lostEdits).toEqual([]);
  },
);
