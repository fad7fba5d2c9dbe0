import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { assertNoToolingModules } from './releaseModules';

const OUTPUT_DIRECTORY = 'dist/phone';
const HERMES_COMPILER = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const REQUIRED_LIBRARIES = [
  '@bugsnag/react-native',
  '@dr.pogodin/react-native-fs',
  '@gorhom/bottom-sheet',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  'expo-image',
  'lodash.throttle',
  'moment',
  'moment-timezone',
  'react-native-gesture-handler',
  'react-native-maps',
  'react-native-passkey',
  'react-native-pdf',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'zustand',
];

/** Runs the same Metro command as the Gradle and Xcode release builds. */
function runMetro(platform: string, bundlePath: string): void {
  execFileSync(
    'npx',
    [
      'expo',
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  // Expo writes each source relative to the project root, with a leading slash.
  return sources.map(source => path.join(process.cwd(), source));
}

function assertRequiredLibraries(
  platform: string,
  modulePaths: string[],
): void {
  const missingLibraries = REQUIRED_LIBRARIES.filter(
    library =>
      !modulePaths.some(modulePath =>
        modulePath.includes(`/node_modules/${library}/`),
      ),
  );
  if (missingLibraries.length > 0) {
    throw new Error(
      `The ${platform} bundle lacks: ${missingLibraries.join(', ')}`,
    );
  }
}

function bundlePlatform(platform: string, fileName: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, fileName);
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runMetro(platform, bundlePath);

  const modulePaths = readModulePaths(`${bundlePath}.map`);
  assertNoToolingModules(platform, modulePaths);
  assertRequiredLibraries(platform, modulePaths);

  execFileSync(
    HERMES_COMPILER,
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(
    `${bundlePath}.hbc: ${modulePaths.length} modules, compiled with Hermes`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
bundlePlatform('ios', 'main.jsbundle');
bundlePlatform('android', 'index.android.bundle');
