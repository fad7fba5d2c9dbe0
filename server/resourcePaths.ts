import path from 'node:path';

// The build keeps these relative locations: dist/server/migrations, dist/assets and dist.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');
export const FONTS_DIRECTORY = path.join(__dirname, '../assets/receiptFonts');
export const CLIENTS_DIRECTORY = path.join(__dirname, '..');
