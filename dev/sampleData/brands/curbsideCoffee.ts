import { COFFEE_EXTRAS, CUP_SIZE, MILK_CHOICE } from './modifierGroups';
import type { SampleBrand } from './types';

export const curbsideCoffee: SampleBrand = {
  name: 'Curbside Coffee',
  cuisine: 'Coffee and pastries',
  prepMinutes: 5,
  cover: {
    emoji: ['☕', '🥐', '🍩', '🍪', '🧁'],
    colors: ['#F7DDBE', '#D9A46F'],
  },
  dishesByCategory: {
    'Coffee and tea': [
      {
        name: 'Latte',
        description: 'A double shot with steamed milk.',
        priceCents: 550,
        emoji: ['☕', '🥛'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk', 'tree_nuts'],
        modifierGroups: [CUP_SIZE, MILK_CHOICE, COFFEE_EXTRAS],
      },
      {
        name: 'Americano',
        description: 'A double shot over hot water.',
        priceCents: 425,
        emoji: ['☕'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
        modifierGroups: [CUP_SIZE],
      },
      {
        name: 'Cold Brew',
        description: 'Steeped for 18 hours, 16 oz.',
        priceCents: 525,
        emoji: ['🥤', '🧊'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
      {
        name: 'Caffè Mocha',
        description: 'Espresso, dark chocolate and steamed milk.',
        priceCents: 625,
        emoji: ['☕', '🍫'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'tree_nuts', 'soy'],
        modifierGroups: [CUP_SIZE, MILK_CHOICE],
      },
      {
        name: 'Earl Grey',
        description: 'Black tea with bergamot.',
        priceCents: 375,
        emoji: ['🍵', '🍋'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
    ],
    Pastries: [
      {
        name: 'Butter Croissant',
        description: 'Baked through the day.',
        priceCents: 450,
        emoji: ['🥐'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
      {
        name: 'Chocolate Doughnut',
        description: 'Yeast-raised, with sprinkles.',
        priceCents: 375,
        emoji: ['🍩'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat', 'soy'],
      },
      {
        name: 'Blueberry Muffin',
        description: 'With a brown sugar crumble.',
        priceCents: 425,
        emoji: ['🧁', '🫐'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
      {
        name: 'Chocolate Chip Cookie',
        description: 'Soft in the middle.',
        priceCents: 350,
        emoji: ['🍪'],
        dietaryTags: ['vegetarian'],
        allergens: null,
      },
    ],
  },
};
