import { expect, test } from '../support/screenshots';

test('sign-in', async ({ app, capture, createAccount, page, t }) => {
  await app.start();
  await capture('start');

  await app.signIn(await createAccount({ isPaidMember: false }));
  await expect(page.getByRole('alert')).toContainText(
    t('failures.membershipRequired'),
  );
  await capture('unpaid');

  await app.setDeviceState({ textScale: 1.5 });
  await capture('large-text');
});
