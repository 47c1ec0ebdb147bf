import { z } from 'zod/v3';
import { command } from '../command';
import { idField, lineField } from '../fields';
import { planKeyFields } from '../plans/commands';
import { tidyLine } from '../text';
import { MOST_IN_PARTY } from './booking';

const LONGEST_NOTE = 300;

export const partyFields = z.object({
  partySize: z
    .number()
    .int()
    .min(1, 'A table is for at least 1 person.')
    .max(MOST_IN_PARTY, `A table is for at most ${MOST_IN_PARTY} people.`),
  // One line, so that it cannot pass for a part of the mail around it.
  note: z
    .string()
    .transform(tidyLine)
    .refine(
      (note) => [...note].length <= LONGEST_NOTE,
      `Use at most ${LONGEST_NOTE} characters.`,
    ),
});

export const outingCommands = {
  addNamedGuest: command()(
    planKeyFields.extend({ name: lineField('their name', 40) }),
  ),
  removeNamedGuest: command()(planKeyFields.extend({ guestId: idField })),
  remindRsvps: command<{ reminded: number }>()(planKeyFields),
  requestBooking: command()(planKeyFields.merge(partyFields)),
  markBooked: command()(planKeyFields.merge(partyFields)),
  changeBooking: command()(planKeyFields.merge(partyFields)),
  withdrawBooking: command()(planKeyFields),
};
