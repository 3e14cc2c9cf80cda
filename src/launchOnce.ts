import type { AppDependencies } from '@/hooks/appContext';
import type { Adapters } from '@/platform/types';

const launches = new WeakMap<Adapters, Promise<AppDependencies>>();

/**
 * Runs `launchApp` once per `adapters`, and again only after a failure.
 * Android remounts the root component when it recreates the activity, while the
 * open databases, the running downloads and the memo drafts live on in the JS runtime.
 */
export function launchOnce(
  adapters: Adapters,
  launchApp: () => Promise<AppDependencies>,
): Promise<AppDependencies> {
  const launch = launches.get(adapters) ?? launchApp();
  launches.set(adapters, launch);
  launch.catch(() => launches.delete(adapters));
  return launch;
}
