import { BARBECUE_SIDES } from './modifierGroups';
import type { SampleBrand } from './types';

export const hangarSmokehouse: SampleBrand = {
  name: 'Hangar Smokehouse',
  cuisine: 'Barbecue',
  prepMinutes: 20,
  cover: {
    emoji: ['🍗', '🍖', '🌽', '🥧', '🥪'],
    colors: ['#D9603B', '#8C2A1C'],
  },
  dishesByCategory: {
    'From the smoker': [
      {
        name: 'Brisket Plate',
        description: 'Smoked for 14 hours over oak, with two sides.',
        priceCents: 2295,
        emoji: ['🥩'],
        allergens: ['milk', 'eggs', 'wheat'],
        modifierGroups: [BARBECUE_SIDES],
      },
      {
        name: 'Half Rack of Ribs',
        description: 'Dry-rubbed pork ribs, with two sides.',
        priceCents: 2395,
        emoji: ['🍖'],
        allergens: ['milk', 'eggs', 'wheat'],
        modifierGroups: [BARBECUE_SIDES],
      },
      {
        name: 'Smoked Wings',
        description: 'Eight, tossed in hot honey.',
        priceCents: 1425,
        emoji: ['🍗', '🍯'],
        dietaryTags: ['gluten_free', 'dairy_free'],
        allergens: [],
      },
      {
        name: 'Pulled Pork Sandwich',
        description: 'With vinegar slaw and pickles.',
        priceCents: 1495,
        emoji: ['🥪', '🍖'],
        allergens: ['eggs', 'wheat'],
      },
    ],
    'Sides and sweets': [
      {
        name: 'Mac and Cheese',
        description: 'Three cheeses and a crumb crust.',
        priceCents: 675,
        emoji: ['🥘', '🧀'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'wheat'],
      },
      {
        name: 'Cornbread',
        description: 'With honey butter.',
        priceCents: 425,
        emoji: ['🍞', '🌽'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
      {
        name: 'Pecan Pie',
        description: 'One slice.',
        priceCents: 725,
        emoji: ['🥧'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'tree_nuts', 'wheat'],
      },
    ],
    Drinks: [
      {
        name: 'Sweet Tea',
        description: 'With peach, 20 oz.',
        priceCents: 375,
        emoji: ['🥤', '🍑'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
    ],
  },
};
