import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import { palette } from './core/palette';
import { PAYMENT_PAGE_BASE_PATH } from './core/paymentLinks';

/** Declares each palette color as a CSS variable in the HTML, so the page is styled before its script runs. */
function createPalettePlugin(): Plugin {
  const variables = Object.entries(palette)
    .map(([name, color]) => `--${name}:${color};`)
    .join('');
  return {
    name: 'palette',
    transformIndexHtml: () => [
      { tag: 'style', children: `:root{${variables}}`, injectTo: 'head' },
    ],
  };
}

/** The page that runs PayPal's JavaScript SDK. */
export default defineConfig({
  root: path.join(import.meta.dirname, 'paymentPage'),
  base: `${PAYMENT_PAGE_BASE_PATH}/`,
  cacheDir: path.join(import.meta.dirname, 'node_modules/.vite/pay'),
  plugins: [createPalettePlugin()],
  build: {
    outDir: path.join(import.meta.dirname, 'dist/pay'),
    emptyOutDir: true,
  },
});
