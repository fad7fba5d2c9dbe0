export const IMAGE_PATH_PREFIX = '/images/';

export function buildImageUrl(imageId: string): string {
  return IMAGE_PATH_PREFIX + imageId;
}

/** The inverse of buildImageUrl. */
export function getImageId(imageUrl: string): string {
  return imageUrl.slice(IMAGE_PATH_PREFIX.length);
}
