import { BAGEL_CHOICE } from './modifierGroups';
import type { SampleBrand } from './types';

export const idlewildBagels: SampleBrand = {
  name: 'Idlewild Bagels',
  cuisine: 'Bagels and deli',
  prepMinutes: 7,
  cover: {
    emoji: ['🥯', '🥪', '☕', '🥒', '🍰'],
    colors: ['#6FA8F5', '#2F62C9'],
  },
  dishesByCategory: {
    Bagels: [
      {
        name: 'Bagel with Cream Cheese',
        description: 'Kettle-boiled and baked on site.',
        priceCents: 525,
        emoji: ['🥯'],
        dietaryTags: ['vegetarian', 'kosher'],
        allergens: ['milk', 'wheat', 'sesame'],
        modifierGroups: [BAGEL_CHOICE],
      },
      {
        name: 'Lox and Schmear',
        description:
          'Smoked salmon, cream cheese, capers, tomato and red onion.',
        priceCents: 1495,
        emoji: ['🥯', '🧅'],
        dietaryTags: ['kosher'],
        allergens: ['milk', 'fish', 'wheat', 'sesame'],
        modifierGroups: [BAGEL_CHOICE],
      },
      {
        name: 'Egg and Cheddar Bagel',
        description: 'Two eggs and sharp cheddar on a plain bagel.',
        priceCents: 850,
        emoji: ['🥯', '🍳'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
    ],
    Deli: [
      {
        name: 'Pastrami on Rye',
        description: 'Piled high, with mustard and a half-sour pickle.',
        priceCents: 1795,
        emoji: ['🥪', '🥒'],
        dietaryTags: ['dairy_free'],
        allergens: ['wheat'],
      },
      {
        name: 'Turkey Club',
        description: 'Roast turkey, lettuce, tomato and mayo.',
        priceCents: 1450,
        emoji: ['🥪', '🍅'],
        dietaryTags: ['dairy_free'],
        allergens: ['eggs', 'wheat'],
      },
      {
        name: 'Matzo Ball Soup',
        description: 'Chicken broth, carrots and dill.',
        priceCents: 895,
        emoji: ['🍲', '🥕'],
        dietaryTags: ['dairy_free'],
        allergens: ['eggs', 'wheat'],
      },
    ],
    'Sweets and drinks': [
      {
        name: 'New York Cheesecake',
        description: 'One tall slice.',
        priceCents: 795,
        emoji: ['🍰'],
        dietaryTags: ['vegetarian', 'kosher'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
      {
        name: 'Deli Coffee',
        description: 'Hot and strong, 12 oz.',
        priceCents: 295,
        emoji: ['☕'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
    ],
  },
};
