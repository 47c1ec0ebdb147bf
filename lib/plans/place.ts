import { z } from 'zod/v3';
import { budgetSchema } from '../places/budget';
import { CUISINE_LABELS } from '../places/cuisines';
import { openingWeekSchema } from '../places/hours';
import { keyOf } from '../stored';
import { foldText } from '../text';

const point = { lat: z.number(), lng: z.number() };

/** What was typed beside the name of one of the group's own places. */
const ownFactsSchema = z.object({
  address: z.string().optional(),
  link: z.string().optional(),
  landmark: z.object({ name: z.string(), ...point }).optional(),
  home: z.boolean().optional(),
});

/** Carries the facts that a vote and an outing need, so that they are there offline. */
export const planPlaceSchema = z.object({
  name: z.string(),
  /** Null for one of the group's own places. */
  listing: z
    .object({
      restaurantId: z.string(),
      /** The mall or campus that makes a chain one branch, and gives it its position. */
      landmarkId: z.string().optional(),
      /** How far that reaches, in metres. */
      radius: z.number().optional(),
      area: z.string(),
      address: z.string().nullable(),
      ...point,
      cuisines: z.array(keyOf(CUISINE_LABELS)).optional(),
      budget: budgetSchema.nullish(),
      week: openingWeekSchema.optional(),
    })
    .nullable(),
  own: ownFactsSchema.optional(),
});
export type PlanPlace = z.infer<typeof planPlaceSchema>;

const ownPlaceSchema = ownFactsSchema.extend({ name: z.string() });
export type OwnPlace = z.infer<typeof ownPlaceSchema>;

/** A place as a phone asks for it. The server looks up the facts of a listed one. */
export const placeChoiceSchema = z.union([
  z.object({
    name: z.string(),
    restaurantId: z.string(),
    landmarkId: z.string().optional(),
  }),
  ownPlaceSchema,
]);
export type PlaceChoice = z.infer<typeof placeChoiceSchema>;

export type ListedPlace = { restaurantId: string; landmarkId?: string };

/** The place that a new plan starts with, as a route carries it. */
export type PlaceParams = Partial<ListedPlace> & { placeName?: string };

/** The route parameters of a listed place's page. A chain opens on the mall that was chosen. */
export const pageParamsOf = ({
  restaurantId,
  landmarkId,
  address,
}: NonNullable<PlanPlace['listing']>) => ({
  restaurantId,
  ...(landmarkId && address && { near: address }),
});

export const choiceOf = ({ name, listing, own }: PlanPlace): PlaceChoice =>
  listing
    ? {
        name,
        restaurantId: listing.restaurantId,
        ...(listing.landmarkId && { landmarkId: listing.landmarkId }),
      }
    : { name, ...own };

const spellingOf = (name: string) =>
  foldText(name)
    .replace(/&/g, 'and')
    .replace(/[\s\p{P}]/gu, '');

/** Equal for one place. Two branches of a chain differ by their listing or their mall. */
export const identityOf = (choice: PlaceChoice) =>
  'restaurantId' in choice
    ? `listed ${choice.restaurantId} ${choice.landmarkId ?? ''}`
    : `own ${spellingOf(choice.name)} ${choice.landmark?.name ?? ''}`;

export const isSamePlace = (a: PlanPlace, b: PlanPlace) =>
  identityOf(choiceOf(a)) === identityOf(choiceOf(b));

/** Also true of a bare name that repeats a listed one, since voters could not tell them apart. */
export const isDuplicate = (a: PlanPlace, b: PlanPlace) =>
  isSamePlace(a, b) ||
  (spellingOf(a.name) === spellingOf(b.name) &&
    (!addressOf(a) || !addressOf(b)));

/** All that is known of where it is, as one line. May be blank. */
export const addressOf = ({ listing, own }: PlanPlace) =>
  [listing?.address, listing?.area, own?.address, own?.landmark?.name]
    .filter(Boolean)
    .join(', ');

export const takesBookings = ({ own }: PlanPlace) => !own?.home;

const webAddress = z
  .string()
  .url()
  .regex(/^https?:\/\/\S+$/i);

/** A link that is safe to open, with the host that it really leads to. */
export function readLink(text: string | undefined) {
  const { data } = webAddress.safeParse(text);
  if (!data) return null;
  const { hostname, href } = new URL(data);
  return hostname.includes('.')
    ? { url: href, host: hostname.replace(/^www\./, '') }
    : null;
}

const MAP_LINK =
  /^https?:\/\/(www\.|ul\.)?(maps\.app\.goo\.gl|goo\.gl\/maps|g\.page|maps\.google\.com(\.ph)?|google\.com(\.ph)?\/maps|maps\.apple(\.com)?|waze\.com|openstreetmap\.org)[/?]/;

// As a maps app copies a dropped pin.
const PIN = /^\(?(-?[1-8]?\d\.\d{3,}), ?(-?\d{1,3}\.\d{3,})\)?$/;

export type Way =
  | { by: 'pin'; lat: number; lng: number }
  | { by: 'link'; url: string; host: string }
  | { by: 'address'; address: string }
  | { by: 'name' };

/** The most exact way there that was given. Null for a home that nobody has located. */
export function wayTo({ listing, own = {} }: PlanPlace): Way | null {
  if (listing) return { by: 'pin', lat: listing.lat, lng: listing.lng };
  const [, lat, lng] = PIN.exec(own.address ?? '') ?? [];
  if (lat && lng) return { by: 'pin', lat: Number(lat), lng: Number(lng) };
  const link = readLink(own.link);
  if (link && MAP_LINK.test(link.url)) return { by: 'link', ...link };
  // Beside a mall, an address is a floor or a wing, which no map would find.
  if (own.landmark)
    return { by: 'pin', lat: own.landmark.lat, lng: own.landmark.lng };
  if (own.address) return { by: 'address', address: own.address };
  if (link) return { by: 'link', ...link };
  return own.home ? null : { by: 'name' };
}
