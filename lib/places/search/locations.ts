import { averageRating } from '../../reviews/summary';
import { foldText } from '../../text';
import { describeAreas } from '../areas';
import type { LocationsRequest } from '../commands';
import { saysWhere, valuesOf } from '../criteria';
import { metresBetween, type Landmark } from '../landmarks';
import { readTerms } from '../query/readQuery';
import {
  conditionsOf,
  distanceFrom,
  matching,
  type SearchContext,
} from './conditions';
import type { Listing } from './listing';
import type { Branch, Locations } from './reply';

const MOST_BRANCHES = 12;
const MOST_LANDMARKS = 6;
const BESIDE_METRES = 100;

function branchOf({ place, position }: Listing, landmarks: Landmark[]): Branch {
  const near = landmarks.find(
    (each) =>
      position && metresBetween(each, position) <= each.radius + BESIDE_METRES,
  );
  return {
    id: place.id,
    area: describeAreas(place.areas),
    address: place.address ?? null,
    near: near?.name ?? null,
    rating: averageRating(place.reviews),
    reviewCount: place.reviews.count,
  };
}

/** The landmarks that some words may mean, and a chain's known branches there. */
export function searchLocations(
  { text, chainId }: LocationsRequest,
  context: SearchContext,
): Locations {
  const { index } = context;
  const where = readTerms(index.scan(text)).criteria.filter(saysWhere);
  const areas = valuesOf(where, 'area');
  const halfTyped = index.landmarkNames.holding(text);
  const named = index.landmarks.filter(
    ({ id, name }) =>
      valuesOf(where, 'near').includes(name) || halfTyped.includes(id),
  );
  const isBlank = text.trim() === '';
  const around = index.landmarks.filter(
    (each) => isBlank || each.areas.some((area) => areas.includes(area)),
  );
  if (where.length === 0)
    where.push(
      ...named.map(({ name }) => ({ kind: 'near' as const, value: name })),
    );

  const all = index.branches.get(chainId ?? '') ?? [];
  const metresTo = distanceFrom(index, valuesOf(where, 'near'));
  const fitting =
    where.length > 0
      ? matching(conditionsOf(where, context), all)
      : all.filter(({ place: { address, areas } }) =>
          foldText(`${address ?? ''} ${describeAreas(areas)}`).includes(
            foldText(text.trim()),
          ),
        );
  // The landmarks are listed best known first.
  const renownOf = ({ near }: Branch) =>
    near ? index.landmarks.findIndex(({ name }) => name === near) : Infinity;
  const branches = fitting
    .map((each) => ({
      branch: branchOf(each, index.landmarks),
      metres: metresTo(each),
    }))
    .sort(
      (a, b) =>
        a.metres - b.metres || renownOf(a.branch) - renownOf(b.branch) || 0,
    )
    .map(({ branch }) => branch);

  return {
    branches: branches.slice(0, MOST_BRANCHES),
    branchCount: branches.length,
    landmarks: [...new Set([...named, ...around])]
      .filter(({ name }) => !branches.some(({ near }) => near === name))
      .slice(0, MOST_LANDMARKS)
      .map(({ id, name, kind, lat, lng, areas }) => ({
        ...{ id, name, kind, lat, lng },
        area: describeAreas(areas),
      })),
  };
}
