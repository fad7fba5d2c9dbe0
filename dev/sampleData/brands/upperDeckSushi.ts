import { BENTO_PROTEIN } from './modifierGroups';
import type { SampleBrand } from './types';

export const upperDeckSushi: SampleBrand = {
  name: 'Upper Deck Sushi',
  cuisine: 'Japanese',
  prepMinutes: 15,
  cover: {
    emoji: ['🍣', '🍱', '🍙', '🍤', '🍵'],
    colors: ['#2E9C99', '#11595F'],
  },
  dishesByCategory: {
    Sushi: [
      {
        name: 'Salmon Nigiri',
        description: 'Five pieces, with wasabi and pickled ginger.',
        priceCents: 1650,
        emoji: ['🍣'],
        dietaryTags: ['dairy_free'],
        allergens: ['fish', 'wheat', 'soy'],
      },
      {
        name: 'Spicy Tuna Roll',
        description: 'Eight pieces, with cucumber and chili mayo.',
        priceCents: 1295,
        emoji: ['🍣', '🌶️'],
        dietaryTags: ['dairy_free'],
        allergens: ['eggs', 'fish', 'wheat', 'soy', 'sesame'],
      },
      {
        name: 'Avocado Cucumber Roll',
        description: 'Eight pieces, with toasted sesame.',
        priceCents: 975,
        emoji: ['🥑', '🥒'],
        dietaryTags: ['vegetarian', 'vegan', 'dairy_free'],
        allergens: ['wheat', 'soy', 'sesame'],
      },
    ],
    Bento: [
      {
        name: 'Teriyaki Bento',
        description:
          'With rice, salad and two gyoza. Packed to fit a tray table.',
        priceCents: 1895,
        emoji: ['🍱'],
        dietaryTags: ['dairy_free'],
        allergens: ['fish', 'wheat', 'soy', 'sesame'],
        modifierGroups: [BENTO_PROTEIN],
      },
      {
        name: 'Shrimp Tempura',
        description: 'Five pieces, with dipping broth.',
        priceCents: 1250,
        emoji: ['🍤'],
        dietaryTags: ['dairy_free'],
        allergens: ['eggs', 'fish', 'shellfish', 'wheat', 'soy'],
      },
      {
        name: 'Salmon Onigiri',
        description: 'A rice ball wrapped in crisp nori.',
        priceCents: 495,
        emoji: ['🍙'],
        dietaryTags: ['gluten_free', 'dairy_free'],
        allergens: ['fish'],
      },
    ],
    'Sweets and drinks': [
      {
        name: 'Mochi Trio',
        description: 'Strawberry, vanilla and matcha ice cream.',
        priceCents: 650,
        emoji: ['🍡'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk', 'soy'],
      },
      {
        name: 'Matcha',
        description: 'Whisked to order.',
        priceCents: 475,
        emoji: ['🍵'],
        dietaryTags: ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
        allergens: [],
      },
    ],
  },
};
