export function importVite() {
  // The configs import TypeScript from core/, which Vite's default loader supports and its native loader does not.
  process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';
  return import('vite');
}
