import {} from './modifierGroups';
import type { SampleBrand } from './types';

export const petitDepart: SampleBrand = {
  name: 'Petit Départ',
  cuisine: 'French bakery',
  prepMinutes: 6,
  cover: {
    emoji: ['🥐', '🥖', '🍰', '🧀', '🍓'],
    colors: ['#FFE1E6', '#F7A8BC'],
  },
  dishesByCategory: {
    Viennoiserie: [
      {
        name: 'Almond Croissant',
        description: 'Twice baked, with frangipane.',
        priceCents: 595,
        emoji: ['🥐'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'tree_nuts', 'wheat'],
      },
      {
        name: 'Pain au Chocolat',
        description: 'With two bars of dark chocolate.',
        priceCents: 550,
        emoji: ['🥐', '🍫'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'wheat', 'soy'],
      },
    ],
    Lunch: [
      {
        name: 'Jambon-Beurre',
        description: 'Ham, cultured butter and cornichons on a baguette.',
        priceCents: 1295,
        emoji: ['🥖', '🥒'],
        allergens: ['milk', 'wheat'],
      },
      {
        name: 'Brie and Apple Baguette',
        description: 'With honey and arugula.',
        priceCents: 1250,
        emoji: ['🥖', '🍏'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'wheat'],
      },
      {
        name: 'Quiche Lorraine',
        description: 'Bacon, Gruyère and a green salad.',
        priceCents: 1195,
        emoji: ['🥧', '🥓'],
        allergens: ['milk', 'eggs', 'wheat'],
      },
    ],
    'Desserts and coffee': [
      {
        name: 'Crème Caramel',
        description: 'Vanilla custard in dark caramel.',
        priceCents: 725,
        emoji: ['🍮'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk', 'eggs'],
      },
      {
        name: 'Fraisier',
        description: 'Strawberries and cream between layers of sponge.',
        priceCents: 850,
        emoji: ['🍰', '🍓'],
        dietaryTags: ['vegetarian'],
        allergens: ['milk', 'eggs', 'tree_nuts', 'wheat'],
      },
      {
        name: 'Café au Lait',
        description: 'Half coffee, half steamed milk.',
        priceCents: 475,
        emoji: ['☕', '🥛'],
        dietaryTags: ['vegetarian', 'gluten_free'],
        allergens: ['milk'],
      },
    ],
  },
};
