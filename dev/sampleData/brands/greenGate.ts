import { BOTTLED_WATER } from './commonDishes';
import { SALAD_DRESSING, SALAD_MIX_INS, SALAD_PROTEIN } from './modifierGroups';
import type { SampleBrand } from './types';

export const greenGate: SampleBrand = {
  name: 'Green Gate',
  cuisine: 'Salads and smoothies',
  prepMinutes: 8,
  cover: {
    emoji: ['🥗', '🥑', '🍓', '🥕', '🍋'],
    colors: ['#E2F5B5', '#9AD27A'],
  },
  dishesByCategory: {
    'Salads and bowls': [
      {
        name: 'Harvest Bowl',
        description:
          'Wild rice, roasted sweet potato, apple, kale and almonds.',
        priceCents: 1425,
        emoji: ['🥗', '🍠'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: ['tree_nuts'],
        modifierGroups: [SALAD_PROTEIN],
      },
      {
        name: 'Cobb Salad',
        description: 'Chicken, bacon, egg, avocado and blue cheese.',
        priceCents: 1575,
        emoji: ['🥗', '🥑'],
        dietaryTags: ['gluten_free'],
        allergens: ['milk', 'eggs'],
      },
      {
        name: 'Build Your Own Salad',
        description: 'Start with mixed greens and make it yours.',
        priceCents: 1195,
        emoji: ['🥗', '🥕'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk', 'sesame'],
        modifierGroups: [SALAD_DRESSING, SALAD_MIX_INS],
      },
      {
        name: 'Lentil Soup',
        description: 'With carrot, cumin and lemon, 12 oz.',
        priceCents: 795,
        emoji: ['🍲'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
    ],
    Smoothies: [
      {
        name: 'Strawberry Banana Smoothie',
        description: 'With Greek yogurt and honey.',
        priceCents: 850,
        emoji: ['🍓', '🍌'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk'],
      },
      {
        name: 'Green Smoothie',
        description: 'Spinach, kiwi, pineapple and ginger.',
        priceCents: 895,
        emoji: ['🥝', '🥬'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
    ],
    Snacks: [
      {
        name: 'Fruit Cup',
        description: 'Melon, grapes and berries.',
        priceCents: 625,
        emoji: ['🍉', '🍇'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
      {
        name: 'Apple and Peanut Butter',
        description: 'Sliced, with a cup for dipping.',
        priceCents: 495,
        emoji: ['🍏', '🥜'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: ['peanuts'],
      },
      BOTTLED_WATER,
    ],
  },
};
