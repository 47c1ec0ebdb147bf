import { z } from 'zod/v3';
import { COMMANDS } from './commands';

const common = {
  /** A command's request id too, so that every copy of it has one effect. */
  id: z.string(),
  /** The document that it changes. Changes to one document are sent in order. */
  path: z.string(),
  at: z.number(),
  /** Why it can never succeed, once that is known. */
  problem: z.string().optional(),
};

const queuedWriteSchema = z.object({
  ...common,
  kind: z.literal('write'),
  fields: z.record(z.unknown()),
  /** The sentence to show should the rules say no. */
  ifRefused: z.string(),
});

const queuedCommandSchema = z.object({
  ...common,
  kind: z.literal('command'),
  name: z.string().refine((name) => name in COMMANDS),
  input: z.record(z.unknown()),
});

export const queuedChangeSchema = z.discriminatedUnion('kind', [
  queuedWriteSchema,
  queuedCommandSchema,
]);

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type QueuedCommand = z.infer<typeof queuedCommandSchema>;
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

/** A change that left the queue unsaved, as a screen shows it. */
export type Failure = { id: string; problem: string; dismiss(): void };
