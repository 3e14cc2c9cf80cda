import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '@dev/run/paths';

import { writeContactSheet } from './contactSheet';
import { expect, test as base } from './fixtures';

/** Longer than the app's longest animation. */
const ANIMATION_MS = 400;

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');

const VARIANTS = [
  { size: 'large', colorScheme: 'light' },
  { size: 'large', colorScheme: 'dark' },
  { size: 'small', colorScheme: 'dark' },
  { size: 'small', colorScheme: 'light' },
] as const;

const LANGUAGES = ['en', 'ja'];

interface CaptureOptions {
  /** Runs before each variant, to scroll to the subject or to show a toast again. */
  prepare?: () => Promise<unknown>;
}

interface ScreenshotFixtures {
  /** Saves the current screen in both color schemes and at both sizes. */
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}

async function waitUntilPainted(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  await page.evaluate(async () => {
    await Promise.allSettled(
      [...document.images].map(image => {
        // A lazy image outside the viewport would never load.
        image.loading = 'eager';
        return image.decode();
      }),
    );
  });
}

export const test = base.extend<ScreenshotFixtures>({
  capture: ({ page, emulatePhone }, use, testInfo) =>
    use(async (name, options) => {
      const featureName = path.parse(testInfo.file).name;
      const scenePath = path.join(OUTPUT_DIRECTORY, featureName, name);
      const getPath = (language: string, variant: (typeof VARIANTS)[number]) =>
        `${scenePath}/${language}-${variant.colorScheme}-${variant.size}.png`;

      for (const variant of VARIANTS) {
        await page.emulateMedia({ colorScheme: variant.colorScheme });
        await emulatePhone(variant.size);
        await options?.prepare?.();
        // A restart in `prepare` resets the safe-area insets.
        await emulatePhone(variant.size);
        await waitUntilPainted(page);
        await page.screenshot({
          path: getPath(testInfo.project.name, variant),
        });
      }
      await emulatePhone('large');
      await waitUntilPainted(page);

      await writeContactSheet(
        LANGUAGES.map(language =>
          VARIANTS.map(variant => getPath(language, variant)),
        ),
        `${scenePath}.png`,
      );
    }),
});

export { expect };
