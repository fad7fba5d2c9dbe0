import type { SampleDish } from './types';

export const BOTTLED_WATER: SampleDish = {
  name: 'Bottled Water',
  description: 'Still spring water, 20 oz.',
  priceCents: 300,
  emoji: ['💧'],
  dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
  allergens: [],
};
