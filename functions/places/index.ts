import { search } from '@/lib/places/search/search';
import type { Handler } from '../core/handler';
import { liveIndex } from './liveIndex';
import { repackChanges } from './pack';

const searchPlaces: Handler<'searchPlaces'> = async (request, { store, now }) =>
  search(await liveIndex(store, now), request);

export const placeHandlers = { searchPlaces };

export const placeChores = [repackChanges];
