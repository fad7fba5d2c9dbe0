/** Loaded on first use, as libvips adds tens of megabytes to the process. */
export async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}
