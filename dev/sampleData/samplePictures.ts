import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import {
  createImageVariants,
  type ImageVariant,
} from '../../server/images/imageVariants';
import { listPictureRecipes, type PictureRecipe } from './pictureRecipes';
import { renderPicture } from './renderPicture';

const CACHE_DIRECTORY = path.join(__dirname, '../../.cache/samplePictures');

interface SamplePicture {
  imageId: string;
  variants: ImageVariant[];
}

function renderPictures(recipes: PictureRecipe[]): Promise<SamplePicture[]> {
  return Promise.all(
    recipes.map(async recipe => ({
      imageId: recipe.imageId,
      variants: await createImageVariants(await renderPicture(recipe)),
    })),
  );
}

/** Renders the pictures once per version of the recipes and the renderer. */
export async function loadSamplePictures(): Promise<SamplePicture[]> {
  const recipes = listPictureRecipes();
  const cacheKey = createHash('sha1')
    .update(process.versions.v8)
    .update(JSON.stringify(recipes))
    .update(await readFile(path.join(__dirname, 'renderPicture.ts')))
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (existsSync(cachePath)) {
    return deserialize(await readFile(cachePath));
  }

  const pictures = await renderPictures(recipes);
  // The rename is atomic, so a parallel test worker never reads a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, serialize(pictures));
  await rename(temporaryPath, cachePath);
  return pictures;
}
