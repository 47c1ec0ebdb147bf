import type { Restaurant } from '@/lib/places/restaurant';
import { docRef, queryRef } from '@/lib/refs';
import type { Instant } from '@/lib/time';

export type CatalogueState = {
  /** Changes with each import. */
  edition: string;
  /** The pack holds every change made before this. */
  packedAt: Instant;
};

export const catalogueStateDoc = () =>
  docRef<CatalogueState>('catalogue/state');

/** Which version of the bundled data has been loaded. */
export const bundleStampDoc = () =>
  docRef<{ digest: string }>('catalogue/bundle');

type PackPart = { gzip: Buffer };

export const packParts = () => queryRef<PackPart>('searchPack');

export const packPartDoc = (position: number) =>
  docRef<PackPart>(`searchPack/${position}`);

export const allRestaurants = () => queryRef<Restaurant>('restaurants');

export const restaurantsChangedSince = (since: Instant) =>
  queryRef<Restaurant>('restaurants', { where: [['updatedAt', '>', since]] });
