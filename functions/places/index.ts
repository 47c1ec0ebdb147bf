import { searchLocations } from '@/lib/places/search/locations';
import { search } from '@/lib/places/search/search';
import type { Handler } from '../core/handler';
import { liveIndex } from './liveIndex';
import { repackChanges } from './pack';

const searchPlaces: Handler<'searchPlaces'> = async (request, { store, now }) =>
  search(request, { index: await liveIndex(store, now), now });

const findLocations: Handler<'findLocations'> = async (
  request,
  { store, now },
) => searchLocations(request, { index: await liveIndex(store, now), now });

export const placeHandlers = { searchPlaces, findLocations };

export const placeChores = [repackChanges];
