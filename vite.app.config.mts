import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import {
  defineConfig,
  mergeConfig,
  type ConfigEnv,
  type Plugin,
  type Rolldown,
  type UserConfig,
} from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { APP_BASE_PATH } from './core/links';
import { palette } from './core/palette';
import { createCompileHintPlugin } from './scripts/compileHintPlugin.mjs';

// React Native libraries ship their browser code in `.web` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const ROLLDOWN_OPTIONS = {
  // Some React Native libraries publish JSX in `.js` files.
  moduleTypes: { '.js': 'jsx' },
  // expo-modules-core imports `declare class` types as if they were values.
  shimMissingExports: true,
} satisfies Rolldown.InputOptions;

// A direct `eval` stops the minifier from shortening every top-level name in its chunk.
const EVAL_CHUNK = {
  name: 'expoUuid',
  test: /expo-modules-core[\\/]src[\\/]uuid/,
};

// A browser compiles each chunk on its own thread.
const LIBRARY_CHUNKS = [
  'react-dom',
  'react-native-web',
  'moment',
  'axios',
  '@tanstack',
  'react-native-safe-area-context',
  '@react-navigation',
  '@react-native-vector-icons',
].map(name => ({
  name: name.replace('@', ''),
  test: new RegExp(`node_modules[\\\\/]${name}`),
  tags: ['$initial' as const],
}));

// Otherwise the modules that the entry shares with lazy screens become dozens of requests.
const INITIAL_CHUNK = { name: 'initial', tags: ['$initial' as const] };

/** Reanimated's hooks need the worklets Babel plugin. Babel is slow, so it runs only on files that call them. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { code: /from ['"]react-native-reanimated['"]/ },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** Without preloading, the first screen is laid out twice: in fallback fonts, then in its own. */
function createFontPreloadPlugin(): Plugin {
  return {
    name: 'font-preload',
    transformIndexHtml: (_html, { bundle = {} }) =>
      Object.keys(bundle)
        .filter(fileName => /\.(woff2|ttf)$/.test(fileName))
        .map(fileName => ({
          tag: 'link',
          injectTo: 'head',
          attrs: {
            rel: 'preload',
            as: 'font',
            href: `${APP_BASE_PATH}/${fileName}`,
            crossorigin: true,
            fetchpriority: 'low',
          },
        })),
  };
}

/** Builds the app for react-native-web. The dev entry's config extends it too. */
export function createBaseConfig({ command }: ConfigEnv): UserConfig {
  const define = {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    'process.env.EXPO_OS': JSON.stringify('web'),
  };

  return {
    root: path.join(import.meta.dirname, 'platform/browser'),
    base: `${APP_BASE_PATH}/`,
    publicDir: path.join(import.meta.dirname, 'platform/browser/public'),
    plugins: [
      react(),
      createWorkletsPlugin(),
      createFontPreloadPlugin(),
      createCompileHintPlugin(),
    ],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        ...ROLLDOWN_OPTIONS,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: path.join(import.meta.dirname, 'dist/app'),
      emptyOutDir: true,
      rolldownOptions: {
        ...ROLLDOWN_OPTIONS,
        output: {
          codeSplitting: {
            groups: [EVAL_CHUNK, ...LIBRARY_CHUNKS, INITIAL_CHUNK],
          },
        },
      },
    },
  };
}

export default defineConfig(environment =>
  mergeConfig(createBaseConfig(environment), {
    plugins: [
      VitePWA({
        strategies: 'injectManifest',
        srcDir: '.',
        filename: 'serviceWorker.ts',
        injectRegister: 'script-defer',
        injectManifest: { globPatterns: ['**/*.{js,css,html,woff2,ttf,svg}'] },
        manifest: {
          name: 'Preboard',
          short_name: 'Preboard',
          theme_color: palette.brandFill,
          background_color: palette.surface,
          icons: [192, 512].map(size => ({
            src: `icon-${size}.png`,
            sizes: `${size}x${size}`,
            type: 'image/png',
          })),
        },
      }),
    ],
  }),
);
