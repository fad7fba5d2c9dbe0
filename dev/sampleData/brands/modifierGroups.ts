import type { SampleModifierGroup } from './types';

type OptionPrices = SampleModifierGroup['centsByOption'];

function buildRequiredChoice(
  name: string,
  centsByOption: OptionPrices,
): SampleModifierGroup {
  return { name, required: true, min: 1, max: 1, centsByOption };
}

function buildOptionalChoice(
  name: string,
  max: number,
  centsByOption: OptionPrices,
): SampleModifierGroup {
  return { name, required: false, min: 0, max, centsByOption };
}

export const BURGER_PATTY = buildRequiredChoice('Patty', {
  Beef: 0,
  'Grilled chicken': 0,
  'Plant-based': 150,
});

export const BURGER_TOPPINGS = buildOptionalChoice('Toppings', 4, {
  Cheddar: 100,
  Bacon: 200,
  Avocado: 175,
  'Fried egg': 150,
  Jalapeños: 0,
});

export const SODA_FLAVOR = buildRequiredChoice('Flavor', {
  Cola: 0,
  'Diet cola': 0,
  'Lemon-lime': 0,
  'Root beer': 0,
});

export const SPICE_LEVEL = buildRequiredChoice('Spice level', {
  Mild: 0,
  Medium: 0,
  Hot: 0,
});

export const RAMEN_EXTRAS = buildOptionalChoice('Extras', 3, {
  'Soft egg': 200,
  'Chashu pork': 350,
  'Extra noodles': 250,
});

export const EGG_STYLE = buildRequiredChoice('Eggs', {
  Scrambled: 0,
  'Over easy': 0,
  'Sunny side up': 0,
});

export const CUP_SIZE = buildRequiredChoice('Size', {
  Small: 0,
  Medium: 60,
  Large: 110,
});

export const MILK_CHOICE = buildOptionalChoice('Milk', 1, {
  Skim: 0,
  Oat: 80,
  Almond: 80,
});

export const COFFEE_EXTRAS = buildOptionalChoice('Extras', 3, {
  'Extra shot': 125,
  'Vanilla syrup': 75,
  'Caramel syrup': 75,
});

export const BENTO_PROTEIN = buildRequiredChoice('Protein', {
  Chicken: 0,
  Tofu: 0,
  Salmon: 300,
});

export const PIZZA_CRUST = buildRequiredChoice('Crust', {
  Thin: 0,
  Sicilian: 150,
});

export const PIZZA_TOPPINGS = buildOptionalChoice('Toppings', 4, {
  Pepperoni: 200,
  Sausage: 200,
  Mushrooms: 125,
  Olives: 125,
  'Roasted peppers': 125,
});

export const BURRITO_FILLING = buildRequiredChoice('Filling', {
  Chicken: 0,
  Carnitas: 0,
  'Grilled vegetables': 0,
  'Carne asada': 200,
});

export const BURRITO_EXTRAS = buildOptionalChoice('Extras', 2, {
  Guacamole: 250,
  'Sour cream': 75,
});

export const SALAD_PROTEIN = buildOptionalChoice('Add a protein', 1, {
  Chickpeas: 200,
  'Black lentils': 200,
});

export const SALAD_DRESSING = buildRequiredChoice('Dressing', {
  Balsamic: 0,
  'Lemon tahini': 0,
  'Buttermilk ranch': 0,
});

export const SALAD_MIX_INS: SampleModifierGroup = {
  name: 'Mix-ins',
  required: false,
  min: 3,
  max: 4,
  centsByOption: {
    Tomatoes: 50,
    Cucumber: 50,
    Chickpeas: 50,
    Corn: 50,
    Feta: 100,
    Avocado: 150,
  },
};

export const BAGEL_CHOICE = buildRequiredChoice('Bagel', {
  Plain: 0,
  Everything: 0,
  Sesame: 0,
  'Cinnamon raisin': 0,
});

export const PLATTER_PROTEIN = buildRequiredChoice('Protein', {
  Chicken: 0,
  Falafel: 0,
  Lamb: 200,
});

export const LOBSTER_STYLE = buildRequiredChoice('Style', {
  'Chilled with mayo': 0,
  'Warm with butter': 0,
});

export const BARBECUE_SIDES: SampleModifierGroup = {
  name: 'Sides',
  required: true,
  min: 2,
  max: 2,
  centsByOption: {
    'Mac and cheese': 0,
    Coleslaw: 0,
    'Baked beans': 0,
    Cornbread: 0,
  },
};
