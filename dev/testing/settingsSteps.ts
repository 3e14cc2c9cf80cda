import { screen, within } from '@testing-library/react-native';
import type { ArchiveKind } from '@/domain/editions';
import { createFixtureEdition } from '../sampleEditions/fixtureEdition';
import { openTab } from './controls';
import type { TestApp } from './launchTestApp';
import { renderApp } from './render';
import { startTestApp } from './startTestApp';

/** One circle with one item. The cuts archive is 1.0 MB, which takes several ranges. */
export function createSettingsEdition(
  options?: Parameters<typeof createFixtureEdition>[0],
) {
  return createFixtureEdition({
    circles: [{ id: 1, items: [{}] }],
    cutPaddingSize: 1_000_000,
    ...options,
  });
}

export const SETTINGS_EDITION = createSettingsEdition();

export async function renderSettings(app: TestApp): Promise<TestApp> {
  await renderApp(app);
  await openTab('Settings');
  return app;
}

/** Starts an app with the archives of `kinds` installed, and opens its Settings tab. */
export async function openSettings(
  kinds: ArchiveKind[],
  edition = SETTINGS_EDITION,
): Promise<TestApp> {
  return renderSettings(await startTestApp({ edition, kinds }));
}

export function getDownloadRow(name: string) {
  return within(screen.getByLabelText(name, { exact: true }));
}
