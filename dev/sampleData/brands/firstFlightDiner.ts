import { EGG_STYLE } from './modifierGroups';
import type { SampleBrand } from './types';

export const firstFlightDiner: SampleBrand = {
  name: 'First Flight Diner',
  cuisine: 'Breakfast',
  prepMinutes: 15,
  cover: {
    emoji: ['🥞', '🍳', '☕', '🥓', '🧇'],
    colors: ['#BFE8FF', '#6DBDF2'],
  },
  dishesByCategory: {
    Eggs: [
      {
        name: 'Bacon, Egg and Cheese',
        description:
          'Two eggs, crisp bacon and American cheese on a toasted roll.',
        priceCents: 925,
        emoji: ['🥪', '🥓'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
      {
        name: 'Two-Egg Plate',
        description: 'With home fries and buttered toast.',
        priceCents: 1195,
        emoji: ['🍳'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat'],
        modifierGroups: [EGG_STYLE],
      },
      {
        name: 'Breakfast Burrito',
        description: 'Scrambled eggs, chorizo, potatoes and pepper jack.',
        priceCents: 1250,
        emoji: ['🌯', '🥚'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
    ],
    'From the griddle': [
      {
        name: 'Buttermilk Pancakes',
        description: 'A stack of three with whipped butter and maple syrup.',
        priceCents: 1100,
        emoji: ['🥞'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
      {
        name: 'Blueberry Pancakes',
        description: 'Wild blueberries in the batter and on top.',
        priceCents: 1250,
        emoji: ['🥞', '🫐'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
      {
        name: 'Belgian Waffle',
        description: 'With strawberries and whipped cream.',
        priceCents: 1175,
        emoji: ['🧇', '🍓'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
    ],
    Lighter: [
      {
        name: 'Avocado Toast',
        description: 'Sourdough, lemon, radish and chili flakes.',
        priceCents: 1050,
        emoji: ['🍞', '🥑'],
        dietaryTags: ['vegetarian', 'vegan', 'dairy_free'],
        allergens: ['wheat'],
      },
    ],
    Drinks: [
      {
        name: 'Drip Coffee',
        description: 'A medium roast, brewed every half hour.',
        priceCents: 325,
        emoji: ['☕'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
      {
        name: 'Orange Juice',
        description: 'Squeezed this morning, 12 oz.',
        priceCents: 525,
        emoji: ['🍊'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
    ],
  },
};
