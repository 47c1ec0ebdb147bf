import { z } from 'zod/v3';
import type { Restaurant } from '@/lib/places/restaurant';
import { docRef, queryRef } from '@/lib/refs';
import { instant } from '@/lib/stored';
import type { Instant } from '@/lib/time';

export const catalogueStateSchema = z.object({
  /** Changes with each import. */
  edition: z.string(),
  /** The pack holds every change made before this. */
  packedAt: instant,
});
export type CatalogueState = z.infer<typeof catalogueStateSchema>;

export const catalogueStateDoc = () =>
  docRef<CatalogueState>('catalogue/state');

export const bundleStampSchema = z.object({ digest: z.string() });
type BundleStamp = z.infer<typeof bundleStampSchema>;

/** Which version of the bundled data has been loaded. */
export const bundleStampDoc = () => docRef<BundleStamp>('catalogue/bundle');

export const packPartSchema = z.object({
  gzip: z.custom<Buffer>(Buffer.isBuffer),
});
type PackPart = z.infer<typeof packPartSchema>;

export const packParts = () => queryRef<PackPart>('searchPack');

export const packPartDoc = (position: number) =>
  docRef<PackPart>(`searchPack/${position}`);

export const allRestaurants = () => queryRef<Restaurant>('restaurants');

export const restaurantsChangedSince = (since: Instant) =>
  queryRef<Restaurant>('restaurants', { where: [['updatedAt', '>', since]] });
