import areaMap from '@/data/areas.json';
import chainRows from '@/data/chains.json';
import landmarks from '@/data/landmarks.json';
import rows from '@/data/restaurants.json';
import { AREA_LABELS } from '@/lib/places/areas';
import type { BudgetTier } from '@/lib/places/budget';
import { createAreaFinder, type AreaMap } from '@/lib/places/catalogue/locate';
import type { Landmark } from '@/lib/places/landmarks';
import type { PlaceFacts } from '@/lib/places/restaurant';
import type { WithId } from '@/lib/refs';

/** A line of `data/restaurants.json` or `data/chains.json`, which leave out what is not known. */
type BundledRow = WithId<Pick<PlaceFacts, 'name'>> &
  Partial<Omit<PlaceFacts, 'budget'>> & { budget?: BudgetTier };

const placeOf = ({
  budget,
  areas = [],
  ...row
}: BundledRow): WithId<PlaceFacts> => ({
  area: areas[0] ? AREA_LABELS[areas[0]] : 'Chain',
  areas,
  address: null,
  venue: 'restaurant',
  cuisines: [],
  serves: [],
  budget: budget ? { tier: budget, estimated: !row.guide } : null,
  diets: {},
  hours: null,
  seats: null,
  phone: null,
  website: null,
  guide: null,
  osmIds: [],
  ...row,
});

const CHAINS = (chainRows as BundledRow[]).map((row) =>
  placeOf({ ...row, id: `chain-${row.id}`, isChain: true }),
);

export const BUNDLED_PLACES = [
  ...(rows as BundledRow[]).map(placeOf),
  ...CHAINS,
];

export const LANDMARKS = landmarks as Landmark[];

export const locate = createAreaFinder(areaMap as unknown as AreaMap);
