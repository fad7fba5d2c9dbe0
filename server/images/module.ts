import * as z from 'zod';
import { idParamsSchema } from '../../core/api/common';
import {
  IMAGE_CONTENT_TYPES,
  MAX_IMAGE_BYTES,
  uploadedImageSchema,
} from '../../core/api/images';
import { buildImageUrl } from '../../core/imageUrls';
import { IMAGE_WIDTHS } from '../../core/limits';
import { getRestaurant } from '../catalog/restaurants';
import type { ServerContext } from '../context';
import { fileBodySchema, registerFileUploadRoutes } from '../http/fileUploads';
import type { HttpApp } from '../http/httpApp';
import { deleteUnusedImages, getImageBytes, insertImage } from './imageStore';
import { createImageVariants } from './imageVariants';

const WIDTH_MESSAGE = `The width must be one of ${IMAGE_WIDTHS.join(', ')}.`;

const imageQuerySchema = z.object({
  width: z.coerce
    .number(WIDTH_MESSAGE)
    .pipe(z.literal(IMAGE_WIDTHS, WIDTH_MESSAGE))
    .optional(),
});

export async function registerImagesModule(
  app: HttpApp,
  { db }: ServerContext,
): Promise<void> {
  app.get(
    '/images/:id',
    {
      config: { access: 'public', isLightweight: true, compress: false },
      schema: {
        summary: 'Get a photo, by default at its largest width',
        params: idParamsSchema,
        querystring: imageQuerySchema,
        produces: ['image/webp'],
        response: { 200: fileBodySchema },
      },
    },
    async (request, reply) => {
      const { width = Math.max(...IMAGE_WIDTHS) } = request.query;
      const bytes = await getImageBytes(db, request.params.id, width);
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(bytes);
    },
  );

  await registerFileUploadRoutes(app, scope => {
    scope.post(
      '/partner/restaurants/:id/images',
      {
        config: { access: 'manager' },
        bodyLimit: MAX_IMAGE_BYTES,
        schema: {
          summary: 'Upload a photo, to be saved as an imageUrl within a day',
          params: idParamsSchema,
          consumes: IMAGE_CONTENT_TYPES,
          body: fileBodySchema,
          response: { 200: uploadedImageSchema },
        },
      },
      async request => {
        const restaurant = await getRestaurant(db, request.params.id);
        const variants = await createImageVariants(request.body);
        const imageId = await db.transaction().execute(async transaction => {
          await deleteUnusedImages(transaction, restaurant.id);
          return insertImage(transaction, restaurant.id, variants);
        });
        return { imageUrl: buildImageUrl(imageId) };
      },
    );
  });
}
