import type { SampleBrand, SampleCover } from './brands/types';
import { LOCATIONS_BY_AIRPORT_CODE } from './locations';
import { buildSampleId } from './sampleIds';

export interface PictureRecipe extends SampleCover {
  imageId: string;
  kind: 'cover' | 'dish';
}

// Consecutive dishes take consecutive backgrounds, so neighbors on a menu differ.
const DISH_COLORS: SampleCover['colors'][] = [
  ['#FFF4DC', '#FFDDA1'],
  ['#E9F8EE', '#BFE8CD'],
  ['#FFEDE6', '#FFCDBA'],
  ['#E8F4FF', '#BEDDFA'],
  ['#F4EEFF', '#DACBF7'],
];

const BRANDS = [
  ...new Set(
    Object.values(LOCATIONS_BY_AIRPORT_CODE).flatMap(locations =>
      locations.map(([brand]) => brand),
    ),
  ),
];

export function getCoverImageId(brand: SampleBrand): string {
  return buildSampleId('image', [BRANDS.indexOf(brand)]);
}

export function getDishImageId(brand: SampleBrand, dishIndex: number): string {
  return buildSampleId('image', [BRANDS.indexOf(brand), dishIndex]);
}

export function listPictureRecipes(): PictureRecipe[] {
  return BRANDS.flatMap(brand => [
    { ...brand.cover, imageId: getCoverImageId(brand), kind: 'cover' as const },
    ...Object.values(brand.dishesByCategory)
      .flat()
      .map((dish, dishIndex) => ({
        imageId: getDishImageId(brand, dishIndex),
        kind: 'dish' as const,
        emoji: dish.emoji,
        colors: DISH_COLORS[dishIndex % DISH_COLORS.length]!,
      })),
  ]);
}
