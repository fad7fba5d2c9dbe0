import { BOTTLED_WATER } from './commonDishes';
import { PIZZA_CRUST, PIZZA_TOPPINGS } from './modifierGroups';
import type { SampleBrand } from './types';

export const tailwindPizza: SampleBrand = {
  name: 'Tailwind Pizza',
  cuisine: 'Pizza and pasta',
  prepMinutes: 12,
  cover: {
    emoji: ['🍕', '🍝', '🥗', '🍅', '🧀'],
    colors: ['#4FB36F', '#1E7444'],
  },
  dishesByCategory: {
    Slices: [
      {
        name: 'Pepperoni Slice',
        description: 'Crisp cups of pepperoni on a thin, foldable crust.',
        priceCents: 675,
        emoji: ['🍕'],
        allergens: ['milk', 'wheat'],
      },
      {
        name: 'Margherita Slice',
        description: 'Fresh mozzarella, crushed tomato and basil.',
        priceCents: 625,
        emoji: ['🍅', '🧀'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'wheat'],
      },
      {
        name: 'Hot Honey Slice',
        description: 'Soppressata, ricotta and chili honey.',
        priceCents: 750,
        emoji: ['🍕', '🍯'],
        allergens: ['milk', 'wheat'],
      },
    ],
    'Pies and pasta': [
      {
        name: 'Personal Pie',
        description: 'A ten-inch cheese pie with your choice of toppings.',
        priceCents: 1450,
        emoji: ['🍕', '🫒'],
        allergens: ['milk', 'wheat'],
        modifierGroups: [PIZZA_CRUST, PIZZA_TOPPINGS],
      },
      {
        name: 'Spaghetti and Meatballs',
        description: 'Beef and pork meatballs in slow-cooked marinara.',
        priceCents: 1695,
        emoji: ['🍝'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
    ],
    'Sides and drinks': [
      {
        name: 'Caesar Salad',
        description: 'Romaine, parmesan and garlic croutons.',
        priceCents: 1095,
        emoji: ['🥗', '🧀'],
        allergens: ['milk', 'eggs', 'fish', 'wheat'],
      },
      {
        name: 'Garlic Knots',
        description: 'Four, with warm marinara.',
        priceCents: 550,
        emoji: ['🥨', '🧄'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'wheat'],
      },
      {
        name: 'Lemon Soda',
        description: 'Sparkling and not too sweet.',
        priceCents: 425,
        emoji: ['🥤', '🍋'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
      BOTTLED_WATER,
    ],
  },
};
