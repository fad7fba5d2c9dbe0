import { BURRITO_EXTRAS, BURRITO_FILLING } from './modifierGroups';
import type { SampleBrand } from './types';

export const taqueriaVuelo: SampleBrand = {
  name: 'Taquería Vuelo',
  cuisine: 'Mexican',
  prepMinutes: 10,
  cover: {
    emoji: ['🌮', '🌯', '🥑', '🌽', '🌶️'],
    colors: ['#FF8FA8', '#E2477A'],
  },
  dishesByCategory: {
    Tacos: [
      {
        name: 'Tacos al Pastor',
        description:
          'Three corn tortillas with marinated pork, pineapple and cilantro.',
        priceCents: 1350,
        emoji: ['🌮', '🍍'],
        dietaryTags: ['gluten_free', 'dairy_free'],
        allergens: [],
      },
      {
        name: 'Baja Shrimp Tacos',
        description: 'Three, with cabbage slaw and chipotle crema.',
        priceCents: 1525,
        emoji: ['🌮', '🍤'],
        allergens: ['milk', 'eggs', 'shellfish', 'wheat'],
      },
      {
        name: 'Jalapeño Bean Tacos',
        description:
          'Three, with black beans, roasted peppers and salsa verde.',
        priceCents: 1175,
        emoji: ['🌮', '🫘'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
    ],
    'Burritos and more': [
      {
        name: 'Mission Burrito',
        description:
          'Rice, beans, cheese and pico de gallo, wrapped tight for the flight.',
        priceCents: 1395,
        emoji: ['🌯'],
        allergens: ['milk', 'wheat'],
        modifierGroups: [BURRITO_FILLING, BURRITO_EXTRAS],
      },
      {
        name: 'Chicken Tamales',
        description: 'Two, steamed in the husk with salsa roja.',
        priceCents: 1050,
        emoji: ['🫔'],
        dietaryTags: ['gluten_free'],
        allergens: null,
      },
      {
        name: 'Chips and Guacamole',
        description: 'Mashed to order.',
        priceCents: 795,
        emoji: ['🥑', '🌶️'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
      {
        name: 'Elote',
        description: 'Grilled corn with cotija, mayo and lime.',
        priceCents: 595,
        emoji: ['🌽'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk', 'eggs'],
      },
    ],
    Drinks: [
      {
        name: 'Horchata',
        description: 'Rice milk with cinnamon, over ice.',
        priceCents: 475,
        emoji: ['🥛'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk'],
      },
      {
        name: 'Mango Agua Fresca',
        description: 'Fresh mango and lime.',
        priceCents: 475,
        emoji: ['🥤', '🥭'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
    ],
  },
};
