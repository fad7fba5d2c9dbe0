import { defineConfig, mergeConfig } from 'vite';
import { createBaseConfig } from '../../vite.app.config.mjs';

/** The app's browser build, started from the dev entry. */
export default defineConfig(environment =>
  mergeConfig(createBaseConfig(environment), {
    root: import.meta.dirname,
    // Keeps a build with stand-ins out of the release directory.
    build: { outDir: '../../.cache/devApp' },
  }),
);
