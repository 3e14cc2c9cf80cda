import './nodeGlobals';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getJobKey } from '@/domain/downloads';
import { ARCHIVE_KINDS, type ArchiveKind } from '@/domain/editions';
import { createServices, type Services } from '@/services/createServices';
import { createStores, type Stores } from '@/stores/createStores';
import {
  createNodeAdapters,
  type NodeAdapters,
} from '../node/createNodeAdapters';
import {
  createFixtureEdition,
  type FixtureEdition,
} from '../sampleEditions/fixtureEdition';
import {
  startStandInServer,
  type StandInServer,
} from '../standInServer/standInServer';
import {
  createKillableAdapters,
  type KillableAdapters,
} from './killableAdapters';

export interface TestAppOptions {
  /** Published, selected and installed. Defaults to `createFixtureEdition()`. */
  edition?: FixtureEdition;
  /** The archives to install. Defaults to all three. */
  kinds?: readonly ArchiveKind[];
  /** False leaves the app as after a fresh install. */
  isSignedIn?: boolean;
  /** Another app's server, which already lists `edition`, for a second phone. */
  server?: StandInServer;
  languageCodes?: string[];
}

/** The app's real services and stores on the Node adapters, with a stand-in server. */
export class TestApp {
  readonly directory = mkdtempSync(join(tmpdir(), 'meguri-app-'));
  readonly server: StandInServer;
  readonly edition: FixtureEdition;
  /** The account that the sign-in page submits. */
  email = 'paid@example.com';
  // A restart replaces these.
  services!: Services;
  stores!: Stores;
  device!: KillableAdapters;

  private readonly options: TestAppOptions;

  constructor(
    server: StandInServer,
    edition: FixtureEdition,
    options: TestAppOptions,
  ) {
    this.server = server;
    this.edition = edition;
    this.options = options;
  }

  get adapters(): NodeAdapters {
    return this.device.adapters;
  }

  /** `prepareAdapters` runs before startup, to inject faults into it. */
  async start(prepareAdapters?: (adapters: NodeAdapters) => unknown) {
    this.device = createKillableAdapters(
      createNodeAdapters({
        directory: this.directory,
        languageCodes: this.options.languageCodes,
        handleAuthSession: url => this.server.submitSignIn(url, this.email),
      }),
    );
    await prepareAdapters?.(this.adapters);
    this.services = await createServices(this.server.url, this.adapters);
    this.stores = createStores(this.services);
    await this.stores.startup.getState().startApp();
  }

  /** Ends the app without letting it finish or save anything. */
  async kill(): Promise<void> {
    this.device.kill();
    this.stores.liveUpdates.getState().stopLiveUpdates();
    this.stores.toast.getState().hideToast();
    await this.device.releaseDatabases();
  }

  /** Kills the app, and starts it again on the same directory. */
  async restart(prepareAdapters?: (adapters: NodeAdapters) => unknown) {
    await this.kill();
    await this.start(prepareAdapters);
  }

  /** Signs in through the sign-in page, and loads the user's data and the edition list. */
  async signIn(email = this.email): Promise<void> {
    this.email = email;
    await this.stores.session.getState().signIn('en');
    await this.waitForUserData();
    await this.stores.editions.getState().refreshEditions();
    await this.waitUntilLoaded();
  }

  async signOut(): Promise<void> {
    await this.stores.session.getState().signOut();
    await this.waitForUserData();
  }

  async selectEdition(editionId: string): Promise<void> {
    await this.stores.editions.getState().selectEdition(editionId);
    await this.waitUntilLoaded();
  }

  /** Downloads or updates an archive, and throws unless it becomes Ready. */
  async installArchive(kind: ArchiveKind, editionId = this.edition.editionId) {
    const { downloads } = this.stores;
    await downloads.getState().startDownload(editionId, kind);
    const job = downloads.getState().jobs.get(getJobKey(editionId, kind));
    if (job) {
      throw new Error(`Installing ${kind} ended as ${JSON.stringify(job)}`);
    }
    await this.waitUntilLoaded();
  }

  async deleteArchive(kind: ArchiveKind, editionId = this.edition.editionId) {
    await this.stores.downloads.getState().deleteArchive(editionId, kind);
    await this.waitUntilLoaded();
  }

  /** Kills the app, stops the server that it started, and removes its directory. */
  async stop(): Promise<void> {
    await this.kill();
    await this.removeResources();
  }

  /** Works after a failed `start` too. */
  async removeResources(): Promise<void> {
    if (!this.options.server) {
      await this.server.stop();
    }
    rmSync(this.directory, { recursive: true, force: true, maxRetries: 3 });
  }

  private async waitUntilLoaded(): Promise<void> {
    await this.stores.editions.getState().openSelectedEdition();
    await this.stores.checklist.getState().waitUntilIdle();
  }

  private waitForUserData(): Promise<void> {
    // It queues behind the load that a change of account starts, and then has nothing left to load.
    return this.stores.startup.getState().startApp();
  }
}

/** For benchmarks, which call `stop` themselves. Jest tests use `startTestApp`. */
export async function launchTestApp(
  options: TestAppOptions = {},
): Promise<TestApp> {
  const { isSignedIn = true, kinds = ARCHIVE_KINDS } = options;
  const edition = options.edition ?? createFixtureEdition();
  const server =
    options.server ?? (await startStandInServer({ editions: [edition] }));
  const app = new TestApp(server, edition, options);
  try {
    await app.start();
    if (isSignedIn) {
      await app.signIn();
      await app.selectEdition(edition.editionId);
      for (const kind of kinds) {
        await app.installArchive(kind);
      }
    }
  } catch (error) {
    await app.removeResources();
    throw error;
  }
  return app;
}
