import areaMap from '@/data/areas.json';
import rows from '@/data/restaurants.json';
import { AREA_LABELS, type Area } from '@/lib/places/areas';
import type { BudgetTier } from '@/lib/places/budget';
import { createLocator, type AreaMap } from '@/lib/places/catalogue/locate';
import type { PlaceFacts } from '@/lib/places/restaurant';
import type { WithId } from '@/lib/refs';

/** A line of `data/restaurants.json`, which leaves out what is not known. */
type Row = WithId<Pick<PlaceFacts, 'name' | 'lat' | 'lng'>> &
  Partial<Omit<PlaceFacts, 'budget'>> & {
    areas: [Area, ...Area[]];
    budget?: BudgetTier;
  };

export const BUNDLED_PLACES = (rows as Row[]).map(
  ({ budget, ...row }): WithId<PlaceFacts> => ({
    area: AREA_LABELS[row.areas[0]],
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
  }),
);

export const locate = createLocator(areaMap as unknown as AreaMap);
