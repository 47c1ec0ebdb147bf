import { z } from 'zod/v3';
import { command } from '../command';
import { idField, lineField } from '../fields';
import { LIMITS } from '../limits';
import { noteField, planKeyFields } from '../plans/commands';

export const partyFields = z.object({
  partySize: z
    .number()
    .int()
    .min(1, 'A table is for at least 1 person.')
    .max(
      LIMITS.partySize,
      `A table is for at most ${LIMITS.partySize} people.`,
    ),
  note: noteField,
});

export const outingCommands = {
  addNamedGuest: command()(
    planKeyFields.extend({ name: lineField('their name', 40) }),
  ),
  /** After a move to another day: they can still come. */
  confirmNamedGuest: command()(planKeyFields.extend({ guestId: idField })),
  removeNamedGuest: command()(planKeyFields.extend({ guestId: idField })),
  remindRsvps: command<{ reminded: number }>()(planKeyFields),
  requestBooking: command()(planKeyFields.merge(partyFields)),
  markBooked: command()(planKeyFields.merge(partyFields)),
  changeBooking: command()(planKeyFields.merge(partyFields)),
  withdrawBooking: command()(planKeyFields),
};
