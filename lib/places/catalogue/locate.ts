import { sum } from '../../money';
import { AREA_LABELS, type Area } from '../areas';
import { metresBetween, type Position } from '../landmarks';
import type { PlaceFacts } from '../restaurant';

type Anchor = [lat: number, lng: number];
type Circle = [...Anchor, metres: number];

/** A district is a few circles. A point is in the city of its nearest anchor. */
export type AreaMap = {
  districts: Partial<Record<Area, Circle[]>>;
  cities: Partial<Record<Area, Anchor[]>>;
  /** Anchors in the provinces around the metro. */
  outside: Anchor[];
};

/** No part of the metro is this far from an anchor. */
const FURTHEST_METRES = 4000;

/** At the border, taking in a neighbour does less harm than leaving out one of ours. */
const BENEFIT_OF_DOUBT_METRES = 400;

const entriesOf = <T>(table: Partial<Record<Area, T>>) =>
  Object.entries(table) as [Area, T][];

const sizeOf = (circles: Circle[]) =>
  sum(circles.map(([, , metres]) => metres ** 2));

/** Names the areas that hold a point, or gives null outside Metro Manila. */
export function createAreaFinder({ districts, cities, outside }: AreaMap) {
  const smallestFirst = entriesOf(districts).sort(
    ([, a], [, b]) => sizeOf(a) - sizeOf(b),
  );
  const anchors = [...entriesOf(cities), [null, outside] as const].flatMap(
    ([city, points]) => points.map(([lat, lng]) => ({ city, lat, lng })),
  );

  return (at: Position): Pick<PlaceFacts, 'area' | 'areas'> | null => {
    const reachOf = (anchor: (typeof anchors)[number]) =>
      metresBetween(at, anchor) + (anchor.city ? 0 : BENEFIT_OF_DOUBT_METRES);
    const nearest = anchors.reduce((a, b) => (reachOf(b) < reachOf(a) ? b : a));
    if (!nearest.city || metresBetween(at, nearest) > FURTHEST_METRES)
      return null;
    const within = smallestFirst
      .filter(([, circles]) =>
        circles.some(
          ([lat, lng, metres]) => metresBetween(at, { lat, lng }) <= metres,
        ),
      )
      .map(([district]) => district);
    return {
      area: AREA_LABELS[within[0] ?? nearest.city],
      areas: [...within, nearest.city],
    };
  };
}

export type AreaFinder = ReturnType<typeof createAreaFinder>;
