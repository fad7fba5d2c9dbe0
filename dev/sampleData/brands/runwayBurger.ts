import { BOTTLED_WATER } from './commonDishes';
import { BURGER_PATTY, BURGER_TOPPINGS, SODA_FLAVOR } from './modifierGroups';
import type { SampleBrand } from './types';

export const runwayBurger: SampleBrand = {
  name: 'Runway Burger',
  cuisine: 'Burgers',
  prepMinutes: 10,
  cover: {
    emoji: ['🍔', '🍟', '🥤', '🌭', '🍦'],
    colors: ['#FFD45C', '#FF9F2E'],
  },
  dishesByCategory: {
    Burgers: [
      {
        name: 'Classic Burger',
        description:
          'Two smashed beef patties, American cheese, pickles and house sauce on a potato bun.',
        priceCents: 1200,
        emoji: ['🍔'],
        allergens: ['milk', 'eggs', 'wheat', 'sesame'],
      },
      {
        name: 'Build Your Own Burger',
        description:
          'Pick a patty and pile it high. Comes with lettuce and tomato.',
        priceCents: 1350,
        emoji: ['🍔', '🧀'],
        allergens: ['milk', 'eggs', 'wheat', 'soy', 'sesame'],
        modifierGroups: [BURGER_PATTY, BURGER_TOPPINGS],
      },
      {
        name: 'Bacon Cheddar Burger',
        description: 'Thick-cut bacon, aged cheddar and grilled onions.',
        priceCents: 1495,
        emoji: ['🍔', '🥓'],
        allergens: ['milk', 'eggs', 'wheat', 'sesame'],
      },
      {
        name: 'Garden Burger',
        description:
          'Black bean and quinoa patty with avocado and pickled onion.',
        priceCents: 1300,
        emoji: ['🍔', '🥑'],
        dietaryTags: ['vegetarian', 'vegan', 'dairy_free'],
        allergens: ['wheat', 'soy'],
      },
    ],
    'Dogs and sides': [
      {
        name: 'Hot Dog',
        description: 'All-beef frank with sauerkraut and deli mustard.',
        priceCents: 800,
        emoji: ['🌭'],
        dietaryTags: ['dairy_free'],
        allergens: ['wheat'],
      },
      {
        name: 'Sea Salt Fries',
        description: 'Cut daily and fried twice.',
        priceCents: 475,
        emoji: ['🍟'],
        dietaryTags: ['vegetarian', 'vegan', 'dairy_free'],
        allergens: [],
      },
      {
        name: 'Truffle Fries',
        description: 'Tossed with truffle oil, parmesan and parsley.',
        priceCents: 725,
        emoji: ['🍟', '🧀'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk'],
        soldOut: true,
      },
    ],
    'Shakes and drinks': [
      {
        name: 'Vanilla Shake',
        description: 'Spun thick with frozen custard.',
        priceCents: 675,
        emoji: ['🥤', '🍦'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk', 'eggs'],
      },
      {
        name: 'Fountain Soda',
        description: '20 oz, with a lid that survives the walk to your gate.',
        priceCents: 350,
        emoji: ['🥤'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
        modifierGroups: [SODA_FLAVOR],
      },
      BOTTLED_WATER,
    ],
  },
};
