// One file runs every contract test, so that the real server starts once.
import { defineAuthTests } from './authContract';
import { defineChecklistTests } from './checklistContract';
import { ContractClient, type ContractContext } from './client';
import { defineEditionTests } from './editionContract';
import { startRealTarget, startStandInTarget } from './targets';

const STARTUP_TIMEOUT_MS = 180_000;

describe.each([
  ['stand-in server', startStandInTarget],
  ['real server', startRealTarget],
])('%s', (_, startTarget) => {
  const context = {} as ContractContext;

  beforeAll(async () => {
    context.target = await startTarget();
    const client = new ContractClient(context.target);
    const [email, otherEmail] = await Promise.all([
      client.createAccount(),
      client.createAccount(),
    ]);
    context.client = client;
    context.email = email;
    context.tokens = await client.signIn(email);
    context.otherTokens = await client.signIn(otherEmail);
  }, STARTUP_TIMEOUT_MS);

  afterAll(() => context.target?.stop());

  it('reports its health', async () => {
    expect((await context.client.sendRequest('/health')).body).toEqual({
      status: 'ok',
    });
  });

  describe('sign-in and tokens', () => defineAuthTests(context));
  describe('editions', () => defineEditionTests(context));
  describe('checklists and events', () => defineChecklistTests(context));
});
