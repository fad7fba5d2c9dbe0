import * as z from 'zod';
import { getImageId, IMAGE_PATH_PREFIX } from '../imageUrls';
import { idSchema } from './common';

export const MAX_IMAGE_MEGABYTES = 8;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const IMAGE_TOO_LARGE_MESSAGE = `A photo can be at most ${MAX_IMAGE_MEGABYTES} MB. Save a smaller copy and try again.`;

export const imageUrlSchema = z
  .string()
  .refine(
    url =>
      url.startsWith(IMAGE_PATH_PREFIX) &&
      idSchema.safeParse(getImageId(url)).success,
    'Upload the photo first, then use the address that the upload returns.',
  );

export const uploadedImageSchema = z.object({ imageUrl: z.string() });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
