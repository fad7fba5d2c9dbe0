import { BOTTLED_WATER } from './commonDishes';
import { LOBSTER_STYLE } from './modifierGroups';
import type { SampleBrand } from './types';

export const crosswindFishShack: SampleBrand = {
  name: 'Crosswind Fish Shack',
  cuisine: 'Seafood',
  prepMinutes: 18,
  cover: {
    emoji: ['🦞', '🍤', '🦪', '🍋', '🦀'],
    colors: ['#C9F0F5', '#6CC6E0'],
  },
  dishesByCategory: {
    Rolls: [
      {
        name: 'Lobster Roll',
        description: 'Maine lobster on a toasted split-top bun.',
        priceCents: 2895,
        emoji: ['🦞', '🍋'],
        allergens: ['milk', 'eggs', 'shellfish', 'wheat'],
        modifierGroups: [LOBSTER_STYLE],
      },
      {
        name: 'Crab Cake Sandwich',
        description: 'Lump crab, lettuce and rémoulade.',
        priceCents: 2150,
        emoji: ['🦀'],
        allergens: ['milk', 'eggs', 'shellfish', 'wheat'],
      },
    ],
    Baskets: [
      {
        name: 'Fish and Chips',
        description: 'Battered cod, fries and tartar sauce.',
        priceCents: 1895,
        emoji: ['🍟', '🐟'],
        allergens: ['eggs', 'fish', 'wheat'],
      },
      {
        name: 'Fried Shrimp Basket',
        description: 'With fries, slaw and cocktail sauce.',
        priceCents: 1795,
        emoji: ['🍤', '🍟'],
        allergens: ['eggs', 'shellfish', 'wheat'],
      },
      {
        name: 'Fried Oysters',
        description: 'Six, in a cornmeal crust.',
        priceCents: 1650,
        emoji: ['🦪', '🍋'],
        allergens: ['eggs', 'shellfish', 'wheat'],
        soldOut: true,
      },
    ],
    'Soup and drinks': [
      {
        name: 'Clam Chowder',
        description: 'New England style, with oyster crackers.',
        priceCents: 995,
        emoji: ['🍲'],
        allergens: ['milk', 'shellfish', 'wheat'],
      },
      {
        name: 'Lemonade',
        description: 'Fresh-squeezed.',
        priceCents: 450,
        emoji: ['🥤', '🍋'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
      BOTTLED_WATER,
    ],
  },
};
