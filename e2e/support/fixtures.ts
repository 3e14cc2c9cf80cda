import assert from 'node:assert/strict';

import { test as base, expect } from '@playwright/test';
import express from 'express';
import getPort from 'get-port';
import type { TFunction } from 'i18next';

import { createI18n, resolveLanguage } from '@/i18n/i18n';
import { startPreviewServer } from '@dev/preview/server';

import {
  type CreateAccount,
  startAccountFactory,
  type TestAccount,
} from './accounts';
import { ApiClient } from './api';
import { ApiServer } from './apiServer';
import { AppDriver } from './appDriver';
import { ChecklistDriver } from './checklist';
import { MapDriver } from './map';
import { createPhoneEmulator, type PhoneSize } from './phones';
import { readSampleEdition, type SampleEdition } from './sampleEdition';
import { SyncDriver } from './sync';
import { Touch } from './touch';

interface TestFixtures {
  /** Running at the start of each test. */
  apiServer: ApiServer;
  /** A new paid account. */
  account: TestAccount;
  /** Sends requests as `account`. */
  api: ApiClient;
  /** The app's strings, in the language of the browser. */
  t: TFunction;
  touch: Touch;
  emulatePhone: (size: PhoneSize) => Promise<void>;
  /** Not started until the test calls one of its `start` methods. */
  app: AppDriver;
  checklist: ChecklistDriver;
  sync: SyncDriver;
  map: MapDriver;
}

interface WorkerFixtures {
  servers: { apiServer: ApiServer; previewUrl: string };
  createAccount: CreateAccount;
  edition: SampleEdition;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  servers: [
    async ({}, use) => {
      const bundleDirectory = process.env.E2E_BUNDLE_DIRECTORY;
      assert(bundleDirectory, 'globalSetup did not set E2E_BUNDLE_DIRECTORY');
      const previewPort = await getPort({ host: '127.0.0.1' });
      const previewUrl = `http://127.0.0.1:${previewPort}`;
      const apiPort = await getPort({ host: '127.0.0.1' });
      const apiServer = new ApiServer(apiPort, previewUrl);
      const previewServer = await startPreviewServer({
        port: previewPort,
        apiUrl: apiServer.url,
        bundleHandler: express.static(bundleDirectory),
      });
      await apiServer.start();
      await use({ apiServer, previewUrl });
      await apiServer.stop();
      previewServer.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  createAccount: [
    async ({}, use) => {
      const factory = startAccountFactory();
      await use(factory.createAccount);
      factory.stop();
    },
    { scope: 'worker' },
  ],

  edition: [
    async ({ createAccount, servers: { apiServer } }, use) => {
      await apiServer.start();
      const { accessToken } = await createAccount();
      const api = new ApiClient(apiServer.url, accessToken);
      await use(await readSampleEdition(api));
    },
    { scope: 'worker' },
  ],

  baseURL: ({ servers }, use) => use(servers.previewUrl),

  apiServer: [
    async ({ servers: { apiServer } }, use) => {
      await apiServer.start();
      await use(apiServer);
    },
    { auto: true },
  ],

  account: async ({ createAccount }, use) => {
    await use(await createAccount());
  },

  api: ({ apiServer, account }, use) =>
    use(new ApiClient(apiServer.url, account.accessToken)),

  t: ({ locale }, use) =>
    use(createI18n(resolveLanguage('system', [locale ?? 'en'])).t),

  touch: async ({ context, page }, use) => {
    await use(new Touch(await context.newCDPSession(page)));
  },

  map: ({ page, touch }, use) => use(new MapDriver(page, touch)),

  emulatePhone: async ({ page }, use) => {
    await use(await createPhoneEmulator(page));
  },

  app: async ({ page, t, account, emulatePhone }, use) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error =>
      pageErrors.push(error.stack ?? error.message),
    );
    await emulatePhone('large');
    await use(new AppDriver(page, t, account));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  checklist: ({ page, t, app, touch }, use) =>
    use(new ChecklistDriver(page, t, app, touch)),

  sync: ({ page, t, app, api }, use) => use(new SyncDriver(page, t, app, api)),
});

export { expect };
