/** A browser otherwise requests each weight at its first use, and lays the page out again as each arrives. */
export function loadFonts(): void {
  void Promise.allSettled([...document.fonts].map(font => font.load()));
}
