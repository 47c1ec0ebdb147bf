import type { WithId } from '../../refs';
import { metresBetween } from '../landmarks';
import { pushUnder } from '../pushUnder';
import { ownWords } from '../query/words';
import { positionOf, type PlaceFacts } from '../restaurant';
import { IMPORTED_ID_PREFIX } from './overpass';

type Place = WithId<PlaceFacts>;

/** A chain may have branches across the road from each other. */
const SAME_PIN_METRES = 30;
/** The guide often pins the hotel or mall rather than the door. */
const SAME_BUILDING_METRES = 150;

const wordsOf = ({ name }: Place) => {
  const words = ownWords(name.replace(/\(.*\)/, ''));
  return words.length > 0 ? words : [name];
};

function metresApart(...places: [Place, Place]): number {
  const [a, b] = places.map(positionOf);
  return a && b ? metresBetween(a, b) : Infinity;
}

function isSamePlace(a: Place, b: Place): boolean {
  if (a.guide && b.guide) return false;
  const isPick = !!(a.guide ?? b.guide);
  if (metresApart(a, b) > (isPick ? SAME_BUILDING_METRES : SAME_PIN_METRES))
    return false;
  const [first, second] = [wordsOf(a), wordsOf(b)];
  // The guide's "Manam at the Triangle" is the map's "Manam".
  const beginAlike = first.every((word, at) => word === (second[at] ?? word));
  return first.join('') === second.join('') || (isPick && beginAlike);
}

const union = <T>(a: T[], b: T[]) => [...new Set([...a, ...b])];

/** The first one's facts, with its gaps filled from the second. */
const fillIn = (main: Place, other: Place): Place => ({
  ...main,
  ...(other.otherNames && {
    otherNames: union(main.otherNames ?? [], other.otherNames),
  }),
  address: main.address ?? other.address,
  cuisines: main.cuisines.length > 0 ? main.cuisines : other.cuisines,
  serves: union(main.serves, other.serves),
  budget: main.budget ?? other.budget,
  diets: { ...other.diets, ...main.diets },
  hours: main.hours ?? other.hours,
  seats: main.seats ?? other.seats,
  phone: main.phone ?? other.phone,
  website: main.website ?? other.website,
  osmIds: union(main.osmIds, other.osmIds).sort(),
});

/** A bundled record is taken as it is. An imported one yields to the guide, and replaces older tags. */
function revise(held: Place, fresh: Place): Place {
  if (!fresh.id.startsWith(IMPORTED_ID_PREFIX))
    return { ...fillIn(fresh, held), id: held.id };
  const { diets, hours, seats, website } = fresh;
  if (held.guide)
    return fillIn({ ...held, diets, hours, seats, website }, fresh);
  const { osmIds } = fillIn(fresh, held);
  const hasNewFood = fresh.serves.length > 0 || fresh.name !== held.name;
  const { cuisines } = hasNewFood ? fresh : fillIn(held, fresh);
  // The bundled places have exact areas and considered budgets, which beat an import's guesses.
  const { area, areas } =
    metresApart(held, fresh) <= SAME_PIN_METRES ? held : fresh;
  return {
    ...fresh,
    id: held.id,
    area,
    areas,
    cuisines,
    osmIds,
    budget: held.budget ?? fresh.budget,
  };
}

/** One real place: what we hold of it, and the incoming records that describe it. */
type Match = { held?: Place; records: Place[] };

const initialsOf = (place: Place) => wordsOf(place).join('').slice(0, 3);

/** Works out each incoming place's id and facts. It never removes a place. */
export function mergePlaces(catalogue: Place[], incoming: Place[]): Place[] {
  const byKey = new Map<string, Match>();
  const byInitials = new Map<string, [Place, Match][]>();

  function register(place: Place, match: Match): void {
    for (const key of [place.id, ...place.osmIds]) byKey.set(key, match);
    pushUnder(byInitials, initialsOf(place), [place, match]);
  }

  for (const held of catalogue) register(held, { held, records: [] });

  const matches = new Set<Match>();
  for (const record of incoming) {
    const match = [record.id, ...record.osmIds]
      .map((key) => byKey.get(key))
      .find(Boolean) ??
      byInitials
        .get(initialsOf(record))
        ?.find(([place]) => isSamePlace(place, record))?.[1] ?? { records: [] };
    match.records.push(record);
    matches.add(match);
    register(record, match);
  }

  return [...matches].map(({ held, records }) => {
    const fresh = records.reduce(fillIn);
    return held ? revise(held, fresh) : fresh;
  });
}
