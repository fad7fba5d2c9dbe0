const ESM_ONLY_PACKAGES = [
  '@noble',
  'brotli',
  'cookie',
  'dfa',
  'fontkit',
  'linebreak',
  'polylabel',
  'robust-predicates',
  'tinyqueue',
  'unicode-properties',
  'unicode-trie',
  'unpdf',
];

// Prefixes of packages that expect Metro to compile them.
const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@bugsnag',
  '@gorhom',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
];

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: [`<rootDir>/test/${name}`],
    transform: {
      '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }],
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`,
    ],
  };
}

function createPhoneProject(platform) {
  const transformedPackages = [...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!(${transformedPackages.join('|')}))`,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each server suite opens its own pools; PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  projects: [
    createNodeProject('core'),
    createNodeProject('server'),
    createNodeProject('release'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
