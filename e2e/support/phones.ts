import type { Page } from '@playwright/test';

export const PHONES = {
  large: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
};

export type PhoneSize = keyof typeof PHONES;

/** Returns a function that sets the viewport and the safe-area insets of `page`. */
export async function createPhoneEmulator(page: Page) {
  // The override lasts as long as its session.
  const session = await page.context().newCDPSession(page);
  return async (size: PhoneSize): Promise<void> => {
    const { viewport, insets } = PHONES[size];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  };
}
