import { addCircle, getEntry } from '@dev/testing/checklistSteps';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import { startTestApp } from '@dev/testing/startTestApp';

beforeEach(silenceWarnings);

const getPreferencesKey = app =>
  `users/${app.stores.session.getState().account.userId}/preferences`;

it.each(['{"trunc', 'null', '{"language":"fr","account":1,"editions":1}'])(
  'keeps the checklist reachable when every stored value is %s',
  async json => {
    const app = await startTestApp({ kinds: ['data'] });
    const [{ id }] = app.edition.circles;
    await addCircle(app, id, 3);
    for (const key of [
      'settings',
      'session',
      'editions/list',
      'editions/installations',
      getPreferencesKey(app),
    ]) {
      await app.adapters.keyValueStorage.setItem(key, json);
    }

    await app.restart();
    await app.signIn();

    expect(getEntry(app, id)?.colorIndex).toBe(3);
  },
);

it('keeps the color labels when another preference is invalid', async () => {
  const app = await startTestApp({ kinds: [] });
  await app.adapters.keyValueStorage.setItem(
    getPreferencesKey(app),
    JSON.stringify({
      colorLabels: { 1: 'Must buy' },
      searchScopes: ['genre'],
      editions: { E101: { filter: { day: 1 } } },
    }),
  );

  await app.restart();

  expect(app.stores.preferences.getState().values.colorLabels).toEqual({
    1: 'Must buy',
  });
});
