import { z } from 'zod/v3';
import { HOUR } from '@/lib/time';
import { backend } from './backend';
import { savedValue } from './savedValue';

const keptSchema = z.object({
  token: z.string(),
  id: z.string(),
  at: z.number(),
});

/** The last tap on a link's page, until it is stored or taken back. It outlasts a reload and a sign-in. */
export const keptChoice = savedValue('keptChoice', keptSchema);

export const keepChoice = (token: string, id: string) =>
  keptChoice.set({ token, id, at: backend().clock.now() });

/** After an hour, whoever holds the device may be someone else. */
export const choiceOn = (
  token: string,
  kept?: z.infer<typeof keptSchema> | null,
) =>
  kept?.token === token && backend().clock.now() < kept.at + HOUR
    ? kept.id
    : undefined;
