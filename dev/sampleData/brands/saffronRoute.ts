import { SPICE_LEVEL } from './modifierGroups';
import type { SampleBrand } from './types';

export const saffronRoute: SampleBrand = {
  name: 'Saffron Route',
  cuisine: 'Indian',
  prepMinutes: 15,
  cover: {
    emoji: ['🍛', '🫓', '🥭', '🥘', '🌶️'],
    colors: ['#A56BD6', '#5F3399'],
  },
  dishesByCategory: {
    Curries: [
      {
        name: 'Butter Chicken',
        description: 'Tandoori chicken in tomato and cream, with basmati rice.',
        priceCents: 1725,
        emoji: ['🍛', '🍗'],
        dietaryTags: ['gluten_free', 'halal'],
        allergens: ['milk', 'tree_nuts'],
        modifierGroups: [SPICE_LEVEL],
      },
      {
        name: 'Chana Masala',
        description: 'Chickpeas with ginger and tomato, with basmati rice.',
        priceCents: 1425,
        emoji: ['🍛', '🍅'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
      {
        name: 'Saag Paneer',
        description: 'Spinach and fresh cheese, with basmati rice.',
        priceCents: 1550,
        emoji: ['🍛', '🥬'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk'],
      },
      {
        name: 'Lamb Biryani',
        description:
          'Layered with saffron rice and fried onions. Comes with raita.',
        priceCents: 1895,
        emoji: ['🥘'],
        dietaryTags: ['gluten_free', 'halal'],
        allergens: ['milk', 'tree_nuts'],
      },
    ],
    'Breads and snacks': [
      {
        name: 'Garlic Naan',
        description: 'From the tandoor, brushed with ghee.',
        priceCents: 450,
        emoji: ['🫓', '🧄'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'wheat'],
      },
      {
        name: 'Samosas',
        description: 'Two, filled with potato and peas, with tamarind chutney.',
        priceCents: 695,
        emoji: ['🥟', '🥔'],
        dietaryTags: ['vegetarian', 'vegan', 'dairy_free'],
        allergens: ['wheat'],
      },
    ],
    Drinks: [
      {
        name: 'Mango Lassi',
        description: 'Mango and yogurt.',
        priceCents: 575,
        emoji: ['🥭', '🥛'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk'],
      },
      {
        name: 'Masala Chai',
        description: 'Simmered with cardamom and ginger.',
        priceCents: 425,
        emoji: ['🫖'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk'],
      },
    ],
  },
};
