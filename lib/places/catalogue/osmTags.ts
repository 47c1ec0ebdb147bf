import { optionalPhoneField } from '../../account/phone';
import type { Budget } from '../budget';
import { cuisineCalled, type Cuisine } from '../cuisines';
import { DIETS } from '../diets';
import { joinDishes } from '../query/compounds';
import { VOCABULARY } from '../query/lexicon';
import { scan } from '../query/scan';
import { nameWords } from '../query/words';
import type { PlaceFacts, Venue } from '../restaurant';

export type Tags = Partial<Record<string, string>>;

export const VENUES = new Map<string | undefined, Venue>([
  ['restaurant', 'restaurant'],
  ['cafe', 'cafe'],
  ['fast_food', 'fast-food'],
  ['food_court', 'fast-food'],
  ['bar', 'bar'],
  ['pub', 'bar'],
]);

const MOST_CUISINES = 4;
const HUMBLE =
  /\b([ck]ar[aei]nder[iy]a|canteen|lugawan|gotohan|tapsi\w*|silog\w*|turo.turo)\b/i;

/** Read with search's own vocabulary, so that what a place serves is what finds it. */
const cuisinesIn = (words: string): Cuisine[] =>
  joinDishes(scan(nameWords(words), VOCABULARY)).flatMap(
    ({ role, value, text }) => {
      const exact = cuisineCalled(text);
      // A curry house here may as well be Japanese as Indian.
      if (text === 'curry') return [];
      if (role === 'cuisine' || role === 'dish') return exact ?? value;
      return role === 'ingredient' && value === 'no-seafood'
        ? 'seafood'
        : (exact ?? []);
    },
  );

function readFood(tags: Tags, name: string, venue: Venue) {
  const serves = (tags.cuisine ?? '')
    .split(/[;,]/)
    .map((value) => nameWords(value))
    // Now and then the tag holds an advertisement.
    .filter((words) => words.length > 0 && words.length <= 3)
    .map((words) => words.join(' ').replace(/^(regional|local)$/, 'filipino'));
  const tagged = serves.flatMap(cuisinesIn);
  const cuisines = new Set(
    tagged.length > 0
      ? tagged
      : cuisinesIn(name).filter((cuisine) => cuisine !== 'cafe'),
  );
  if (venue === 'cafe') cuisines.add('cafe');
  return { serves, cuisines: [...cuisines].slice(0, MOST_CUISINES) };
}

function readDiets(tags: Tags): PlaceFacts['diets'] {
  return Object.fromEntries(
    DIETS.map((diet) => [
      diet,
      tags[`diet:${diet.replace('-', '_')}`]?.toLowerCase(),
    ])
      .filter(([, answer]) => /^(yes|only|no)$/.test(answer ?? ''))
      .map(([diet, answer]) => [diet, answer !== 'no']),
  );
}

function readAddress(tags: Tags): string | null {
  const corner = tags['addr:street:corner'];
  const street =
    tags['addr:street'] &&
    [
      tags['addr:housenumber'],
      tags['addr:street'],
      corner && `corner ${corner}`,
    ]
      .filter(Boolean)
      .join(' ');
  return (
    tags['addr:full'] ||
    [tags['addr:housename'], street].filter(Boolean).join(', ') ||
    null
  );
}

// Manila's landlines gained a digit in 2019, and the old numbers no longer ring.
const RETIRED_LANDLINE = /^\+632\d{7}$/;

const readPhone = (tags: Tags) =>
  [tags.phone, tags['contact:phone'], tags.mobile, tags['contact:mobile']]
    .flatMap((numbers) => numbers?.split(/[;,/]/) ?? [])
    .map((number) => optionalPhoneField.safeParse(number).data)
    .find((phone) => phone && !RETIRED_LANDLINE.test(phone)) ?? null;

/** Anyone can edit the map, and the app opens this, so only a web address is kept. */
function readWebsite(tags: Tags): string | null {
  const [first = ''] = (tags.website ?? tags['contact:website'] ?? '').split(
    ';',
  );
  const address = first
    .trim()
    .replace(/^([\w-]+\.)+[a-z]{2,}(\/|$)/i, 'https://$&');
  return /^https?:\/\/\S+$/i.test(address) ? address : null;
}

const OTHER_NAMES = [
  'name:en',
  'alt_name',
  'short_name',
  'official_name',
  'brand',
];

function readOtherNames(tags: Tags, name: string) {
  const names = OTHER_NAMES.flatMap((tag) => tags[tag]?.split(/ ?; ?/) ?? []);
  const otherNames = [...new Set(names)].filter(
    (each) => each && each !== name,
  );
  return otherNames.length > 0 ? { otherNames } : {};
}

/** The map has no prices. We estimate one only where the kind of place gives it away. */
const estimateBudget = (name: string, venue: Venue): Budget | null =>
  venue === 'fast-food' || venue === 'cafe' || HUMBLE.test(name)
    ? { tier: 1, estimated: true }
    : null;

export function readTags(tags: Tags, name: string, venue: Venue) {
  const seats = Number(tags.capacity);
  return {
    name,
    ...readOtherNames(tags, name),
    venue,
    ...readFood(tags, name, venue),
    address: readAddress(tags),
    budget: estimateBudget(name, venue),
    diets: readDiets(tags),
    hours: tags.opening_hours || null,
    seats: Number.isInteger(seats) && seats > 0 ? seats : null,
    phone: readPhone(tags),
    website: readWebsite(tags),
  };
}
