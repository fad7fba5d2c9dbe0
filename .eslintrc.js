/** Forbids relative imports that enter any of the top-level `directories`. */
function forbidImports(target, directories) {
  return { target, from: directories.map(directory => `./${directory}`) };
}

const TOOLING = ['dev', 'test', 'bench', 'scripts'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'test-results/', 'android/', 'ios/'],
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.js', '.json'] },
    },
  },
  rules: {
    'no-void': ['warn', { allowAsStatement: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          forbidImports('./core', [
            'src',
            'server',
            'console',
            'platform',
            ...TOOLING,
          ]),
          forbidImports(
            ['./src', './App.tsx'],
            ['server', 'console', 'platform', ...TOOLING],
          ),
          forbidImports('./server', ['src', 'console', 'platform', ...TOOLING]),
          forbidImports('./console', ['src', 'server', 'platform', ...TOOLING]),
          forbidImports(
            ['./paymentPage', './planViewer'],
            ['src', 'server', 'console', 'platform', ...TOOLING],
          ),
          forbidImports(
            ['./platform', './index.js'],
            ['server', 'console', ...TOOLING],
          ),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      // A string outside Text renders in a browser and crashes a phone.
      files: ['App.tsx', 'src/**/*.tsx', 'platform/phone/**/*.tsx'],
      rules: { 'react-native/no-raw-text': ['error', { skip: ['AppText'] }] },
    },
    {
      files: [
        'console/**',
        'paymentPage/**',
        'planViewer/**',
        'platform/browser/**',
      ],
      env: { browser: true },
    },
    {
      files: [
        'server/**',
        'dev/**',
        'test/**',
        'bench/**',
        'scripts/**',
        '*.config.js',
      ],
      env: { node: true },
    },
  ],
};
