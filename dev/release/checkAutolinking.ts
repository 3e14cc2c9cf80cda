/** Fails unless autolinking finds every dependency that has native code, on both platforms. */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { dependencies } from '../../package.json';

const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.unknown()),
});
const expoModulesSchema = z.object({
  modules: z.array(z.object({ packageName: z.string() })),
});

function hasNativeCode(packageName: string): boolean {
  const directory = join('node_modules', packageName);
  return (
    existsSync(join(directory, 'android')) ||
    readdirSync(directory).some(name => name.endsWith('.podspec'))
  );
}

/** Runs the command that the Podfile and settings.gradle run. */
function runAutolinking(command: string, platform: string): unknown {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      command,
      '--json',
      '--platform',
      platform,
    ],
    { encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function listLinkedPackages(platform: string): string[] {
  const reactNativeConfig = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', platform),
  );
  const { modules } = expoModulesSchema.parse(
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...modules.map(module => module.packageName),
  ];
}

const nativePackages = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);

for (const platform of ['ios', 'android']) {
  const linkedPackages = listLinkedPackages(platform);
  const missingPackages = nativePackages.filter(
    name => !linkedPackages.includes(name),
  );
  if (missingPackages.length > 0) {
    console.error(`${platform}: not linked: ${missingPackages.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(
      `${platform}: all ${nativePackages.length} native packages are linked`,
    );
  }
}
