function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: [`<rootDir>/test/${name}`],
    transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    // These packages ship only ES modules.
    transformIgnorePatterns: [
      'node_modules/(?!.*(cookie|polylabel|tinyqueue|robust-predicates)/)',
    ],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@gorhom|standard-navigation|polylabel|tinyqueue|robust-predicates))',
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
