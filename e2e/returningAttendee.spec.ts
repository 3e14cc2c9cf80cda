import type { Page } from '@playwright/test';

import { createEmail } from './support/accounts';
import type { ApiServer } from './support/apiServer';
import { expect, test } from './support/fixtures';

/** Ends on the account page, signed in. */
async function signUp(website: Page, apiServer: ApiServer) {
  const login = { email: createEmail(), password: 'a long passphrase' };
  await website.goto(`${apiServer.url}/account/sign-up`);
  await website.getByLabel('Email').fill(login.email);
  await website.getByRole('button', { name: 'Send link' }).tap();
  await expect(
    website.getByRole('heading', { name: 'Check your email' }),
  ).toBeVisible();
  await website.goto(await apiServer.waitForMailedLink(login.email));
  await website.getByLabel('Display name').fill('Minato');
  await website.getByLabel('Password', { exact: true }).fill(login.password);
  await website.getByRole('button', { name: 'Create account' }).tap();
  await expect(website.getByText('No paid membership')).toBeVisible();
  return login;
}

async function uploadChecklist(website: Page, rows: string[]) {
  const header = 'Header,ComicMarketCD-ROMCatalog,ComicMarket101,UTF-8,Web';
  const section = website.getByRole('region', { name: '101' });
  await section.getByLabel('Checklist CSV').setInputFiles({
    name: 'checklist.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from([header, ...rows].join('\r\n')),
  });
  await section.getByRole('button', { name: 'Upload and preview' }).tap();
  await website.getByRole('button', { name: 'Merge into checklist' }).tap();
  await expect(website.getByRole('status')).toContainText('updated');
}

test('shows the circles of a CSV uploaded by a new member after Import', async ({
  apiServer,
  app,
  checklist,
  context,
  edition,
}) => {
  const firstCircle = edition.findCircle(circle => circle.blockCode === 'A');
  const secondCircle = edition.findCircle(circle => circle.blockCode === 'B');
  const website = await context.newPage();
  const login = await signUp(website, apiServer);
  await apiServer.runCli('membership', 'grant', login.email);
  await website.reload();
  await uploadChecklist(website, [
    // The memo is field 18.
    `Circle,${firstCircle.id},1${','.repeat(15)}新刊を2冊`,
    `Circle,${secondCircle.id},4`,
  ]);
  await website.close();

  await app.start();
  await app.signIn(login);
  await app.downloadArchive('data');
  await app.getButton('Import checklist').tap();
  await app.openTab('Checklist');

  await expect(checklist.getRows()).toHaveCount(2);
  await expect(checklist.getRow(firstCircle)).toContainText('新刊を2冊');
  await expect(checklist.getRow(secondCircle)).toBeVisible();
});
