import {
  launchTestApp,
  type TestApp,
  type TestAppOptions,
} from './launchTestApp';

const runningApps: TestApp[] = [];

afterEach(async () => {
  const apps = runningApps.splice(0);
  // All are killed first, so that none sees a shared server stop.
  apps.forEach(app => app.device.kill());
  for (const app of apps) {
    await app.stop();
  }
});

/** Launches an app that stops after the current Jest test. By default it is signed in, with all archives Ready. */
export async function startTestApp(options?: TestAppOptions): Promise<TestApp> {
  const app = await launchTestApp(options);
  runningApps.push(app);
  return app;
}
