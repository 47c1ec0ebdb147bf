import { countOf } from '../text';
import { AREA_LABELS, type Area } from './areas';
import { describeTiers, type BudgetTier } from './budget';
import { CUISINE_LABELS, type Cuisine } from './cuisines';
import { DIET_LABELS, type Diet } from './diets';
import { GUIDE_TIER_LABELS, type GuideTier } from './guide';
import { describeHoursWish, type HoursWish } from './hours';
import { VENUE_LABELS, type Venue } from './restaurant';

export type GuideWish = GuideTier | 'starred' | 'any';

/** What the filter chips can choose. */
export type SearchFilter =
  | { kind: 'cuisine'; value: Cuisine }
  | { kind: 'budget'; value: BudgetTier }
  | { kind: 'diet'; value: Diet };

/** One thing that a search asks for, and one chip on the screen. */
export type Criterion =
  | SearchFilter
  | { kind: 'notCuisine'; value: Cuisine }
  | { kind: 'area' | 'notArea'; value: Area }
  | { kind: 'venue' | 'notVenue'; value: Venue }
  | { kind: 'maxBudget' | 'minBudget'; value: BudgetTier }
  | { kind: 'party'; value: number }
  | { kind: 'guide'; value: GuideWish }
  | { kind: 'hours'; value: HoursWish }
  | { kind: 'buffet'; value: boolean }
  /** By a landmark's name. */
  | { kind: 'near' | 'notNear'; value: string }
  /** `first` leaves nothing out, and `guess` is a name that no place quite has. */
  | { kind: 'name' | 'notName' | 'guess' | 'first'; value: string };

type ValueOf<Kind, Each = Criterion> = Each extends Criterion
  ? Kind extends Each['kind']
    ? Each['value']
    : never
  : never;

export const valuesOf = <Kind extends Criterion['kind']>(
  criteria: Criterion[],
  wanted: Kind,
) =>
  criteria
    .filter(({ kind }) => kind === wanted)
    .map(({ value }) => value as ValueOf<Kind>);

export const saysWhere = ({ kind }: Criterion) =>
  kind === 'area' || kind === 'near';

export const keyOf = ({ kind, value }: Criterion) => `${kind}:${value}`;

export const withoutRepeats = (criteria: Criterion[]) => [
  ...new Map(criteria.map((each) => [keyOf(each), each])).values(),
];

const GUIDE_WISH_LABELS = {
  ...GUIDE_TIER_LABELS,
  starred: 'Michelin-starred',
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
    case 'near':
      return `Near ${value}`;
    case 'notNear':
      return `Away from ${value}`;
    case 'buffet':
      return value ? 'Buffet' : 'No buffet';
    case 'hours':
      return describeHoursWish(value);
    case 'budget':
      return describeTiers(value);
    case 'maxBudget':
      return describeTiers(1, value);
    case 'minBudget':
      return describeTiers(value, 4);
    case 'party':
      return countOf(value, 'person', 'people');
    case 'diet':
      return DIET_LABELS[value];
    case 'guide':
      return GUIDE_WISH_LABELS[value];
    case 'name':
      return `“${value}”`;
    case 'notName':
      return `Not “${value}”`;
    case 'guess':
      return `Names like “${value}”`;
    case 'first':
      return `“${value}” first`;
  }
}
