export const DIETS = [
  'vegetarian',
  'vegan',
  'halal',
  'gluten-free',
  'no-pork',
  'no-seafood',
] as const;

export type Diet = (typeof DIETS)[number];

export const DIET_LABELS: Record<Diet, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  halal: 'Halal',
  'gluten-free': 'Gluten-free',
  'no-pork': 'No pork',
  'no-seafood': 'No seafood',
};
