/** Compiles both release bundles to Hermes bytecode, and fails if either contains development code. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { findDevelopmentSources } from './findDevelopmentSources';

const OUTPUT_DIRECTORY = 'build/bundles';

// React Native pins the compiler that matches its Hermes runtime.
const reactNativeRequire = createRequire(
  require.resolve('react-native/package.json'),
);
const hermesCompilerPath = join(
  dirname(reactNativeRequire.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Runs the command that Xcode and Gradle run. */
function writeBundle(platform: string, bundlePath: string) {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  writeBundle(platform, bundlePath);
  execFileSync(
    hermesCompilerPath,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const developmentSources = findDevelopmentSources(
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  if (developmentSources.length > 0) {
    console.error(
      `${platform}: the release bundle contains ${developmentSources.join(', ')}`,
    );
    process.exitCode = 1;
  } else {
    const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
    console.log(
      `${platform}: ${megabytes} MB of bytecode, no development code`,
    );
  }
}
