import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { CONSOLE_BASE_PATH } from './core/links';
import { createCompileHintPlugin } from './scripts/compileHintPlugin.mjs';

export default defineConfig({
  root: path.join(import.meta.dirname, 'console'),
  base: `${CONSOLE_BASE_PATH}/`,
  cacheDir: path.join(import.meta.dirname, 'node_modules/.vite/console'),
  plugins: [react(), createCompileHintPlugin()],
  build: {
    outDir: path.join(import.meta.dirname, 'dist/console'),
    emptyOutDir: true,
    // The IANA time zone table is one module of about 700 kB (40 kB compressed).
    chunkSizeWarningLimit: 1700,
  },
});
