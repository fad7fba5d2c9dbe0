import { BOTTLED_WATER } from './commonDishes';
import { RAMEN_EXTRAS, SPICE_LEVEL } from './modifierGroups';
import type { SampleBrand } from './types';

export const redEyeNoodles: SampleBrand = {
  name: 'Red-Eye Noodles',
  cuisine: 'Ramen and dumplings',
  prepMinutes: 12,
  cover: {
    emoji: ['🍜', '🥟', '🧋', '🥡', '🥠'],
    colors: ['#4B5BB5', '#232B6B'],
  },
  dishesByCategory: {
    Noodles: [
      {
        name: 'Tonkotsu Ramen',
        description: 'Rich pork broth, chashu, a soft egg and scallions.',
        priceCents: 1650,
        emoji: ['🍜', '🥚'],
        dietaryTags: ['dairy_free'],
        allergens: ['eggs', 'wheat', 'soy', 'sesame'],
      },
      {
        name: 'Spicy Miso Ramen',
        description: 'Miso broth, ground chicken, sweet corn and chili oil.',
        priceCents: 1695,
        emoji: ['🍜', '🌶️'],
        dietaryTags: ['dairy_free'],
        allergens: ['eggs', 'wheat', 'soy', 'sesame'],
        modifierGroups: [SPICE_LEVEL, RAMEN_EXTRAS],
      },
      {
        name: 'Vegetable Lo Mein',
        description: 'Wok-tossed noodles with broccoli, cabbage and snow peas.',
        priceCents: 1395,
        emoji: ['🥡', '🥦'],
        dietaryTags: ['vegetarian', 'vegan', 'dairy_free'],
        allergens: ['wheat', 'soy', 'sesame'],
      },
    ],
    'Dumplings and rice': [
      {
        name: 'Pork Dumplings',
        description: 'Six, pan-fried, with black vinegar.',
        priceCents: 950,
        emoji: ['🥟'],
        dietaryTags: ['dairy_free'],
        allergens: ['wheat', 'soy', 'sesame'],
      },
      {
        name: 'Shrimp Fried Rice',
        description: 'Jasmine rice, egg, peas and garlic.',
        priceCents: 1475,
        emoji: ['🍚', '🍤'],
        dietaryTags: ['dairy_free'],
        allergens: ['eggs', 'shellfish', 'wheat', 'soy'],
      },
      {
        name: 'Edamame',
        description: 'Steamed, with flaky salt.',
        priceCents: 550,
        emoji: ['🫛'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: ['soy'],
      },
    ],
    Drinks: [
      {
        name: 'Brown Sugar Boba',
        description: 'Black tea, fresh milk and warm tapioca pearls.',
        priceCents: 675,
        emoji: ['🧋'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk'],
      },
      {
        name: 'Jasmine Tea',
        description: 'Loose leaf, brewed to order.',
        priceCents: 375,
        emoji: ['🍵'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
      BOTTLED_WATER,
    ],
  },
};
