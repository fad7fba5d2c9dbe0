import { IMAGE_WIDTHS } from '../../core/limits';
import { HttpError } from '../http/httpError';
import { loadSharp } from './loadSharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
const MIN_SIDE_PIXELS = 64;
const MAX_ASPECT_RATIO = 4;

/** A WebP at most `maxWidth` pixels wide. */
export interface ImageVariant {
  maxWidth: number;
  bytes: Buffer;
}

function createImageError(message: string): HttpError {
  return new HttpError(422, 'invalid_image', message);
}

function throwUnreadableImage(): never {
  throw createImageError(
    'That file is not a photo we can read. Use a JPEG, PNG or WebP.',
  );
}

function assertDimensions(width: number, height: number): void {
  const shortSide = Math.min(width, height);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw createImageError(
      `A photo can have at most ${MAX_MEGAPIXELS} megapixels. Save a smaller copy and try again.`,
    );
  }
  if (shortSide < MIN_SIDE_PIXELS) {
    throw createImageError(
      `That photo is too small. Each side needs at least ${MIN_SIDE_PIXELS} pixels.`,
    );
  }
  if (Math.max(width, height) > shortSide * MAX_ASPECT_RATIO) {
    throw createImageError(
      `That photo is too narrow. Crop it so that one side is at most ${MAX_ASPECT_RATIO} times the other.`,
    );
  }
}

/**
 * Re-encodes an upload at each of IMAGE_WIDTHS, up to the first that holds it
 * unscaled. The result is upright and has no metadata, such as a GPS position.
 */
export async function createImageVariants(
  upload: Buffer,
): Promise<ImageVariant[]> {
  const sharp = await loadSharp();

  // Reads only the header, so an oversize picture is refused before it is decoded.
  const { format, autoOrient } = await sharp(upload, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnreadableImage();
  }
  assertDimensions(autoOrient.width, autoOrient.height);

  // Decoded once, so that the widths can be encoded in parallel from a small bitmap.
  const { data: pixels, info } = await sharp(upload, {
    autoOrient: true,
    failOn: 'error',
  })
    .resize({ width: Math.max(...IMAGE_WIDTHS), withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImage);
  const { width, height, channels } = info;
  const variantCount =
    IMAGE_WIDTHS.findIndex(maxWidth => maxWidth >= width) + 1;
  return Promise.all(
    IMAGE_WIDTHS.slice(0, variantCount).map(async maxWidth => ({
      maxWidth,
      bytes: await sharp(pixels, { raw: { width, height, channels } })
        .resize({ width: maxWidth, withoutEnlargement: true })
        .webp({ quality: 84 })
        .toBuffer(),
    })),
  );
}
