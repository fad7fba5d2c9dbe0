import { PLATTER_PROTEIN, SPICE_LEVEL } from './modifierGroups';
import type { SampleBrand } from './types';

export const levantLayover: SampleBrand = {
  name: 'Levant Layover',
  cuisine: 'Mediterranean',
  prepMinutes: 10,
  cover: {
    emoji: ['🥙', '🧆', '🍋', '🫒', '🍆'],
    colors: ['#8BE0DC', '#2FAFB8'],
  },
  dishesByCategory: {
    Pitas: [
      {
        name: 'Chicken Shawarma Pita',
        description: 'Spit-roasted chicken, garlic sauce and pickles.',
        priceCents: 1350,
        emoji: ['🥙', '🍗'],
        dietaryTags: ['dairy_free', 'halal'],
        allergens: ['wheat', 'sesame'],
      },
      {
        name: 'Falafel Pita',
        description: 'With hummus, chopped salad and tahini.',
        priceCents: 1175,
        emoji: ['🥙', '🧆'],
        dietaryTags: ['vegetarian', 'vegan', 'dairy_free', 'halal'],
        allergens: ['wheat', 'sesame'],
      },
    ],
    Platters: [
      {
        name: 'Rice Platter',
        description: 'Turmeric rice, salad and white sauce.',
        priceCents: 1550,
        emoji: ['🍛', '🥒'],
        dietaryTags: ['halal'],
        allergens: ['milk', 'eggs', 'sesame'],
        modifierGroups: [PLATTER_PROTEIN, SPICE_LEVEL],
      },
      {
        name: 'Shakshuka',
        description: 'Eggs baked in spiced tomato, with warm pita.',
        priceCents: 1325,
        emoji: ['🥘', '🍅'],
        dietaryTags: ['vegetarian', 'halal'],
        allergens: ['eggs', 'wheat'],
      },
    ],
    Mezze: [
      {
        name: 'Falafel',
        description: 'Six, with tahini.',
        priceCents: 750,
        emoji: ['🧆'],
        dietaryTags: [
          'vegetarian',
          'vegan',
          'gluten_free',
          'dairy_free',
          'halal',
        ],
        allergens: ['sesame'],
      },
      {
        name: 'Hummus and Pita',
        description: 'With olive oil and za’atar.',
        priceCents: 725,
        emoji: ['🫓', '🫒'],
        dietaryTags: ['vegetarian', 'vegan', 'dairy_free', 'halal'],
        allergens: ['wheat', 'sesame'],
      },
      {
        name: 'Baba Ghanoush',
        description: 'Smoked eggplant, with pita.',
        priceCents: 775,
        emoji: ['🍆', '🫓'],
        dietaryTags: ['vegetarian', 'vegan', 'dairy_free', 'halal'],
        allergens: ['wheat', 'sesame'],
      },
    ],
    Drinks: [
      {
        name: 'Mint Lemonade',
        description: 'Blended with ice.',
        priceCents: 495,
        emoji: ['🍋', '🧊'],
        dietaryTags: [
          'vegetarian',
          'vegan',
          'gluten_free',
          'dairy_free',
          'halal',
        ],
        allergens: [],
      },
    ],
  },
};
