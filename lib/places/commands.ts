import { z } from 'zod/v3';
import { command } from '../command';
import type { WithId } from '../refs';
import type { Restaurant } from './restaurant';

export const placeCommands = {
  searchPlaces: command<{ results: WithId<Restaurant>[] }>()(
    z.object({ text: z.string().max(200) }),
    {
      callable: 'search',
    },
  ),
};
