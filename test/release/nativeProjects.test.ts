import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { APP_URL_SCHEME } from '../../core/links';
import { dependencies } from '../../package.json';

const androidManifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);
const infoPlist = plist.parse(readFileSync('ios/Preboard/Info.plist', 'utf8'));
const fontFileNames = readdirSync('assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

function runAutolinking(command, platform) {
  return JSON.parse(
    execFileSync(
      'npx',
      ['expo-modules-autolinking', command, '--platform', platform, '--json'],
      { encoding: 'utf8' },
    ),
  );
}

function listLinkedPackages(platform) {
  return [
    ...Object.keys(
      runAutolinking('react-native-config', platform).dependencies,
    ),
    ...runAutolinking(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    ).modules.map(module => module.packageName),
  ];
}

function listPermissions(
  manifest,
  pattern = /<uses-permission\s+android:name="([^"]+)"/g,
) {
  return [...manifest.matchAll(pattern)].map(match =>
    match[1].replace('android.permission.', ''),
  );
}

test.each(['ios', 'android'])(
  'autolinking finds every dependency with %s code',
  platform => {
    const nativePackages = Object.keys(dependencies).filter(name =>
      existsSync(`node_modules/${name}/${platform}`),
    );
    expect(nativePackages).toContain('react-native-maps');
    expect(listLinkedPackages(platform)).toEqual(
      expect.arrayContaining(nativePackages),
    );
  },
);

test('codegen generates the native interfaces for both platforms', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'preboard-codegen-'));
  try {
    execFileSync(
      'npx',
      [
        'react-native',
        'codegen',
        '--platform',
        'all',
        '--outputPath',
        outputDirectory,
      ],
      { stdio: 'pipe' },
    );
    const fileNames = readdirSync(outputDirectory, { recursive: true }).map(
      file => path.basename(file),
    );
    expect(fileNames).toEqual(
      expect.arrayContaining([
        'RCTAppDependencyProvider.h',
        'RNSScreenManagerInterface.java',
      ]),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}, 300_000);

test('Android keeps only the permissions that the app uses', () => {
  const libraryManifests = listLinkedPackages('android')
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(file => readFileSync(file, 'utf8'));
  const declared = new Set(
    listPermissions([androidManifest, ...libraryManifests].join('')),
  );
  const removed = listPermissions(
    androidManifest,
    /android:name="([^"]+)" tools:node="remove"/g,
  );

  expect(
    [...declared].filter(permission => !removed.includes(permission)).sort(),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test('the Xcode target bundles every font', () => {
  const project = xcode
    .project('ios/Preboard.xcodeproj/project.pbxproj')
    .parseSync();
  const resources = project
    .pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
    .files.map(file => file.comment);
  expect(resources).toEqual(
    expect.arrayContaining(fontFileNames.map(name => `${name} in Resources`)),
  );
});

test('Info.plist registers every font', () => {
  expect(infoPlist.UIAppFonts).toEqual(
    expect.arrayContaining([...fontFileNames, 'Ionicons.ttf']),
  );
});

test("both platforms open the app's URL scheme", () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    APP_URL_SCHEME,
  ]);
  expect(androidManifest).toContain(`android:scheme="${APP_URL_SCHEME}"`);
});
