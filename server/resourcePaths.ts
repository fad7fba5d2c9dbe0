import path from 'node:path';

// The build keeps these relative locations: dist/server/migrations and dist/assets.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');
export const FONTS_DIRECTORY = path.join(__dirname, '../assets/fonts');
