import { z } from 'zod/v3';
import { command } from '../command';
import { lineField } from '../fields';
import { GROUP_TYPES } from './group';

export const groupCommands = {
  createGroup: command<{ groupId: string }>()(
    z.object({
      name: lineField('a group name', 40),
      type: z.enum(GROUP_TYPES),
    }),
  ),
  joinGroup: command<{ groupId: string }>()(
    z.object({
      invite: z
        .string()
        .trim()
        .regex(/^[A-Za-z0-9]{6,32}$/, 'Code not valid'),
    }),
  ),
};
