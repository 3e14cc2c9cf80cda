import { screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getTab, pressButton } from '@dev/testing/controls';
import { runDownload, stallRequest } from '@dev/testing/downloads';
import {
  createSettingsEdition,
  getDownloadRow,
  openSettings,
  renderSettings,
  SETTINGS_EDITION,
} from '@dev/testing/settingsSteps';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';

beforeEach(silenceWarnings);

it('enables the tabs and the other rows once catalog data is Ready', async () => {
  await openSettings([]);
  const getCutsButton = () =>
    screen.getByRole('button', { name: 'Download: Color cuts' });
  expect(getCutsButton()).toBeDisabled();

  await pressButton('Download: Catalog data');

  await screen.findByText('Ready');
  expect(getCutsButton()).toBeEnabled();
  expect(getTab('Map')).toBeEnabled();
});

it('shows progress, and Cancelled after Cancel', async () => {
  const app = await openSettings(['data']);
  void stallRequest(app, '/cuts', 1);
  await pressButton('Download: Color cuts');
  await screen.findByText('0.3 of 1.0 MB');
  expect(
    screen.getByRole('progressbar', { name: 'Color cuts' }),
  ).toHaveAccessibilityValue({ now: 26 });

  await pressButton('Cancel: Color cuts');

  expect(getDownloadRow('Color cuts').getByText('Cancelled')).toBeOnTheScreen();
});

it('resumes a download that a kill interrupted', async () => {
  const app = await startTestApp({
    edition: SETTINGS_EDITION,
    kinds: ['data'],
  });
  const stall = stallRequest(app, '/cuts', 1);
  void runDownload(app, 'cuts');
  await stall;
  await app.restart();
  await renderSettings(app);

  await pressButton('Resume: Color cuts');

  expect(
    await screen.findByRole('button', { name: 'Delete: Color cuts' }),
  ).toBeOnTheScreen();
});

it('says how much storage a download needs', async () => {
  const app = await openSettings(['data']);
  jest
    .spyOn(app.adapters.fileSystem, 'getFreeBytes')
    .mockResolvedValue(1_500_000);

  await pressButton('Download: Color cuts');

  expect(
    await screen.findByText('Not enough storage (need 3 MB)'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('1.5 MB free')).toBeOnTheScreen();
});

it('deletes nothing until Delete is confirmed', async () => {
  await openSettings(['data']);

  await pressButton('Delete: Catalog data');
  await pressButton('Cancel');

  expect(getDownloadRow('Catalog data').getByText('Ready')).toBeOnTheScreen();
});

it('disables the tabs after catalog data is deleted', async () => {
  await openSettings(['data', 'items']);

  await pressButton('Delete: Catalog data');
  await pressButton('Delete');

  await waitFor(() => expect(getTab('Circles')).toBeDisabled());
  expect(
    getDownloadRow('Item data').getByText('Needs catalog data'),
  ).toBeOnTheScreen();
});

it('repairs unreadable catalog data with Retry', async () => {
  const app = await startTestApp({
    edition: SETTINGS_EDITION,
    kinds: ['data'],
  });
  await app.kill();
  const { directory } = app.stores.catalog.getState().catalog;
  writeFileSync(join(app.directory, directory, 'catalog.db'), 'x'.repeat(4096));
  await app.start();
  await renderSettings(app);
  expect(
    screen.getByText('Could not read the data on this phone'),
  ).toBeOnTheScreen();

  await pressButton('Retry: Catalog data');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

it('shows a banner for an untested format', async () => {
  await openSettings(['data'], createSettingsEdition({ formatVersion: 2 }));

  expect(
    screen.getByText("This edition's data format is untested"),
  ).toBeOnTheScreen();
});
