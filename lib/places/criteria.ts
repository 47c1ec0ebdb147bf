import { countOf } from '../text';
import { AREA_LABELS, type Area } from './areas';
import { pesoSigns, type BudgetTier } from './budget';
import { CUISINE_LABELS, type Cuisine } from './cuisines';
import { DIET_LABELS, type Diet } from './diets';
import { GUIDE_TIER_LABELS, type GuideTier } from './guide';
import { VENUE_LABELS, type Venue } from './restaurant';

export type GuideWish = GuideTier | 'starred' | 'any';

/** What the filter chips can choose. */
export type Filter =
  | { kind: 'cuisine'; value: Cuisine }
  | { kind: 'budget'; value: BudgetTier }
  | { kind: 'diet'; value: Diet };

/** One thing that a search asks for, and one chip on the screen. */
export type Criterion =
  | Filter
  | { kind: 'notCuisine'; value: Cuisine }
  | { kind: 'area' | 'notArea'; value: Area }
  | { kind: 'venue' | 'notVenue'; value: Venue }
  | { kind: 'maxBudget' | 'minBudget'; value: BudgetTier }
  | { kind: 'party'; value: number }
  | { kind: 'guide'; value: GuideWish }
  | { kind: 'name'; value: string };

export const keyOf = ({ kind, value }: Criterion) => `${kind}:${value}`;

export const withoutRepeats = (criteria: Criterion[]) => [
  ...new Map(criteria.map((each) => [keyOf(each), each])).values(),
];

const GUIDE_WISH_LABELS = {
  ...GUIDE_TIER_LABELS,
  starred: 'Starred',
  any: 'Guide picks',
};

export function describeCriterion({ kind, value }: Criterion): string {
  switch (kind) {
    case 'area':
      return AREA_LABELS[value];
    case 'notArea':
      return `Not in ${AREA_LABELS[value]}`;
    case 'cuisine':
      return CUISINE_LABELS[value];
    case 'notCuisine':
      return `Not ${CUISINE_LABELS[value]}`;
    case 'venue':
      return VENUE_LABELS[value];
    case 'notVenue':
      return `No ${VENUE_LABELS[value].toLowerCase()}`;
    case 'budget':
      return pesoSigns(value);
    case 'maxBudget':
      return value === 1 ? 'Up to ₱500' : `${pesoSigns(value)} or less`;
    case 'minBudget':
      return `${pesoSigns(value)} and up`;
    case 'party':
      return countOf(value, 'person', 'people');
    case 'diet':
      return DIET_LABELS[value];
    case 'guide':
      return GUIDE_WISH_LABELS[value];
    case 'name':
      return `“${value}”`;
  }
}
