import type { ChildProcess } from 'node:child_process';

import { expect } from '@playwright/test';

import { createServeCommand, createServerCommand } from '@dev/run/apiServer';
import {
  hasExited,
  runCommand,
  startProcess,
  stopProcess,
  waitUntilResponding,
} from '@dev/run/processes';

import { E2E_STORAGE } from './storage';

/** The real API server. Each Playwright worker has its own, so a test can stop it. */
export class ApiServer {
  readonly url: string;
  output = '';
  private child?: ChildProcess;

  constructor(
    private readonly port: number,
    private readonly previewUrl: string,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  async start(): Promise<void> {
    if (this.child !== undefined && !hasExited(this.child)) {
      return;
    }
    const command = createServeCommand(E2E_STORAGE, {
      host: '127.0.0.1',
      port: this.port,
      previewOrigins: [this.previewUrl],
    });
    this.child = startProcess(command, text => {
      this.output += text;
    });
    try {
      await waitUntilResponding(`${this.url}/health`, this.child);
    } catch (error) {
      throw new Error(`The API server printed: ${this.output}`, {
        cause: error,
      });
    }
  }

  async stop(): Promise<void> {
    if (this.child !== undefined) {
      await stopProcess(this.child, 'SIGKILL');
    }
  }

  /** Runs the operator's `meguri` command. */
  runCli(...args: string[]): Promise<string> {
    return runCommand(createServerCommand(E2E_STORAGE, ['cli', ...args]));
  }

  /** Returns the first link that the server mailed to `email`. */
  async waitForMailedLink(email: string): Promise<string> {
    const findLink = () =>
      this.output.split(`Mail to ${email}: `)[1]?.split('\n')[0] ?? '';
    await expect.poll(findLink).not.toBe('');
    return findLink();
  }
}
