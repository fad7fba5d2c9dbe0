import { sql } from 'kysely';
import { getImageId } from '../../core/imageUrls';
import type { Database } from '../database/database';
import { createNotFoundError, HttpError } from '../http/httpError';
import type { ImageVariant } from './imageVariants';

/** Returns the new image's id. */
export async function insertImage(
  transaction: Database,
  restaurantId: string,
  variants: ImageVariant[],
): Promise<string> {
  const { id } = await transaction
    .insertInto('images')
    .values({ uploaderRestaurantId: restaurantId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('imageVariants')
    .values(variants.map(variant => ({ ...variant, imageId: id })))
    .execute();
  return id;
}

/** Spares the last day's uploads, which an open form may still save. */
export async function deleteUnusedImages(
  transaction: Database,
  restaurantId: string,
): Promise<void> {
  await sql`
    DELETE FROM images
    WHERE uploader_restaurant_id = ${restaurantId}
      AND NOT used_as_cover
      AND last_used_at < now() - interval '1 day'
      AND NOT EXISTS (SELECT FROM menu_items WHERE image_id = images.id)`.execute(
    transaction,
  );
}

/** The widest stored variant that is at most `width` pixels wide. */
export async function getImageBytes(
  db: Database,
  imageId: string,
  width: number,
): Promise<Buffer> {
  const { bytes } = await db
    .selectFrom('imageVariants')
    .select('bytes')
    .where('imageId', '=', imageId)
    .where('maxWidth', '<=', width)
    .orderBy('maxWidth', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(() => createNotFoundError('photo'));
  return bytes;
}

/** Checks that the image exists, and keeps deleteUnusedImages from removing it. */
export async function retainImage(
  transaction: Database,
  imageUrl: string,
  usage: 'cover' | 'item',
): Promise<void> {
  await transaction
    .updateTable('images')
    .set(usage === 'cover' ? { usedAsCover: true } : { lastUsedAt: sql`now()` })
    .where('id', '=', getImageId(imageUrl))
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new HttpError(
          422,
          'unknown_image',
          'That photo is no longer available. Upload it again.',
        ),
    );
}
