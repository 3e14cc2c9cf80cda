import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline';

import { createServerCommand } from '@dev/run/apiServer';
import { getSpawnOptions } from '@dev/run/processes';

import { E2E_STORAGE } from './storage';

export interface TestAccount {
  email: string;
  password: string;
  displayName: string;
  isPaidMember: boolean;
  /** For requests that the test itself sends. The app obtains its own tokens. */
  accessToken: string;
}

export type CreateAccount = (
  options?: Partial<Pick<TestAccount, 'displayName' | 'isPaidMember'>>,
) => Promise<TestAccount>;

export function createEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export function startAccountFactory() {
  const command = createServerCommand(E2E_STORAGE, []);
  const child = spawn(command.file, ['-m', 'e2e.support.account_factory'], {
    ...getSpawnOptions(command),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();

  const createAccount: CreateAccount = async options => {
    const login = {
      email: createEmail(),
      password: 'e2e-password',
      displayName: 'Hiyori',
      isPaidMember: true,
      ...options,
    };
    child.stdin.write(`${JSON.stringify(login)}\n`);
    const line = await lines.next();
    if (line.done) {
      throw new Error('account_factory.py exited before it printed a token');
    }
    return { ...login, accessToken: line.value };
  };

  return { createAccount, stop: () => child.stdin.end() };
}
