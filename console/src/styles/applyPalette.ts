import { palette } from '../../../core/palette';

/** Declares each palette color as a CSS variable: `brandFill` becomes `--brand-fill`. */
export function applyPalette(): void {
  for (const [name, color] of Object.entries(palette)) {
    const variableName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
    document.documentElement.style.setProperty(`--${variableName}`, color);
  }
}
