import type { Cuisine } from './cuisines';
import { DIET_LABELS, DIETS, type Diet } from './diets';
import type { Restaurant } from './restaurant';

/** That a place has something for a diet, and on whose word. */
export type DietFit = { diet: Diet; basis: 'source' | 'diners' | 'likely' };

type Place = Pick<Restaurant, 'diets' | 'cuisines' | 'reviews'>;

const STRICTER: Partial<Record<Diet, Diet>> = {
  vegetarian: 'vegan',
  'no-pork': 'halal',
};

// Halal, vegan and gluten-free are never guessed.
const LIKELY_IN: Partial<Record<Diet, Cuisine[]>> = {
  vegetarian: [
    'indian',
    'middle-eastern',
    'mediterranean',
    'greek',
    'italian',
    'pizza',
  ],
  'no-pork': [
    'indian',
    'middle-eastern',
    'mediterranean',
    'indonesian',
    'malaysian',
    'seafood',
    'steakhouse',
    'chicken',
  ],
  'no-seafood': [
    'indian',
    'middle-eastern',
    'mexican',
    'american',
    'burger',
    'pizza',
    'steakhouse',
    'chicken',
    'barbecue',
  ],
};

function basisOf({ diets, cuisines, reviews }: Place, diet: Diet) {
  const stricter = STRICTER[diet] ?? diet;
  if (diets[diet] || diets[stricter]) return 'source';
  if (reviews.diets[diet] || reviews.diets[stricter]) return 'diners';
  const likely =
    diets[diet] !== false &&
    cuisines.some((cuisine) => LIKELY_IN[diet]?.includes(cuisine)) &&
    !(diet === 'no-seafood' && cuisines.includes('seafood'));
  return likely ? 'likely' : null;
}

const doubtOf = ({ basis }: DietFit) =>
  ['source', 'diners', 'likely'].indexOf(basis);

/** The sure ones first. */
export const dietFitsOf = (place: Place): DietFit[] =>
  DIETS.flatMap((diet): DietFit[] => {
    const basis = basisOf(place, diet);
    return basis ? [{ diet, basis }] : [];
  }).sort((a, b) => doubtOf(a) - doubtOf(b));

const BASIS_LABELS = {
  source: 'listed',
  diners: 'diners say',
  likely: 'likely',
};

export const describeDietFit = ({ diet, basis }: DietFit) =>
  `${DIET_LABELS[diet]} · ${BASIS_LABELS[basis]}`;
