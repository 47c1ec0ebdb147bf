import { z } from 'zod/v3';
import { displayNameField } from '../account/user';
import { portionSchema } from '../bills/bill';
import { guestNameField } from '../bills/fields';
import { command } from '../command';
import { idField } from '../fields';
import { tokenField } from '../groups/commands';
import type { LinkPreview } from '../links/preview';
import { firstTapSchema } from './request';
import { scopeSchema, type OfferedSeat, type Scope } from './seats';

/** Drawn by the device. The pass's uid is its hash, so it also proves possession. */
const passKeyField = z.string().regex(/^[\w-]{32,128}$/);

const scopeField = scopeSchema.extend({ id: idField });
const groupKey = z.object({ groupId: idField });
const billKey = z.object({ billId: idField });

const joinInput = z.object({
  invite: tokenField,
  /** "I am this guest." */
  seatId: idField.optional(),
  /** "I am not the guest who has my name." */
  isNew: z.boolean().optional(),
  first: firstTapSchema.optional(),
});
export type JoinInput = z.infer<typeof joinInput>;

export type SeatResult =
  /** `kept` says whether the first tap was stored: voting may have closed meanwhile. */
  | { status: 'in'; scope: Scope; kept: boolean }
  | { status: 'asked'; scope: Scope; requestId: string };

export type JoinResult = SeatResult | { status: 'namesake'; seat: OfferedSeat };

export const guestDetails = z.object({
  name: guestNameField,
  coveredBy: idField.nullable(),
  portion: portionSchema,
});

export const guestCommands = {
  // Never takes a code, which is guessable and so needs an account.
  previewLink: command<LinkPreview>()(
    z.object({ invite: tokenField, planId: idField.optional() }),
    { open: true },
  ),
  /** `token` is the pass, and is null only for a `namesake`. */
  joinAsGuest: command<JoinResult & { token: string | null }>()(
    joinInput.extend({ key: passKeyField, name: displayNameField }),
    { open: true },
  ),
  joinByLink: command<JoinResult>()(joinInput),
  /** For someone who is already in the group or on the bill. */
  takeSeat: command<SeatResult>()(
    z.object({ scope: scopeField, seatId: idField }),
    { pass: true },
  ),
  /** Saying no to a seat that was already taken undoes that. */
  answerSeatRequest: command()(
    z.object({ seatRequestId: idField, agree: z.boolean() }),
  ),
  mergeGuests: command()(
    z.object({ scope: scopeField, seatId: idField, intoId: idField }),
  ),
  saveGuest: command<{ guestId: string }>()(
    groupKey.merge(guestDetails).extend({ guestId: idField.optional() }),
  ),
  removeGuest: command()(groupKey.extend({ guestId: idField })),
  allowGuests: command()(groupKey.extend({ on: z.boolean() })),
  getBillLink: command<{ token: string }>()(billKey),
  replaceBillLink: command<{ token: string }>()(billKey),
  /** Shows the receipt's photo to someone who came by the bill's link. */
  letIn: command()(billKey.extend({ seatId: idField })),
  /** Gives this account all that the pass holds, and ends the pass. */
  keepPass: command()(z.object({ key: passKeyField })),
  erasePass: command()(z.object({ confirmed: z.literal(true) }), {
    pass: true,
  }),
};
