import { z } from 'zod/v3';
import type { Callable, CommandSpec } from '@/lib/command';
import { COMMANDS, type CommandName } from '@/lib/commands';
import { idField } from '@/lib/fields';
import { isPass, NEEDS_ACCOUNT } from '@/lib/guests/pass';
import { refuse } from '@/lib/refusal';
import { accountHandlers } from './account';
import { billHandlers } from './bills';
import type { Call, Handlers, OpenCall } from './core/handler';
import { oncePerRequest, refuseIfDeleted } from './core/once';
import type { Server } from './core/server';
import { sizeProblem } from './core/sizeProblem';
import { createDownload } from './downloads';
import { groupHandlers } from './groups';
import { guestHandlers } from './guests';
import { ledgerHandlers } from './ledger';
import { outingHandlers } from './outings';
import { payQrHandlers } from './payqr';
import { placeHandlers } from './places';
import { planHandlers } from './plans';
import { receiptHandlers } from './receipts';
import { reviewHandlers } from './reviews';

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...billHandlers,
  ...groupHandlers,
  ...guestHandlers,
  ...ledgerHandlers,
  ...outingHandlers,
  ...placeHandlers,
  ...planHandlers,
  ...receiptHandlers,
  ...reviewHandlers,
  ...payQrHandlers,
  createDownload,
  readClock: async (_input, { now }) => ({ now }),
};

// A deletion can be repeated, and a search tells nothing that a new account would not be told.
const OPEN_TO_DELETED: CommandName[] = [
  'deleteAccount',
  'discardSignIn',
  'erasePass',
  'searchPlaces',
];

const NOT_UNDERSTOOD =
  'The server did not understand that. Update the app and try again.';

const envelopeSchema = z.object({
  name: z.enum(Object.keys(COMMANDS) as [CommandName]),
  requestId: idField,
  input: z.unknown(),
});

/** `uid` is null unless the caller holds an account or a pass. */
type Caller = { uid: string | null; address: string };

function check<Schema extends z.ZodTypeAny>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  // A field's own sentence wins. Zod's stock wording is for programmers.
  const checked = schema.safeParse(value);
  if (checked.success) return checked.data;
  const [issue] = checked.error.issues;
  const stock =
    issue &&
    z.defaultErrorMap(issue, { data: value, defaultError: '' }).message;
  return refuse(
    'invalid-argument',
    issue && issue.message !== stock ? issue.message : NOT_UNDERSTOOD,
  );
}

/** The one way in for every command: is it small enough, who asks, is the input sound, then the handler. */
export async function dispatch(
  server: Server,
  callable: Callable,
  caller: Caller,
  envelope: unknown,
) {
  const tooLarge = sizeProblem(envelope);
  if (tooLarge) refuse('invalid-argument', tooLarge);
  const { name, requestId, input } = check(envelopeSchema, envelope);
  const spec: CommandSpec = COMMANDS[name];
  if ((spec.callable ?? 'api') !== callable)
    refuse('invalid-argument', NOT_UNDERSTOOD);

  const handler = HANDLERS[name] as (
    input: unknown,
    call: OpenCall | Call,
  ) => Promise<unknown>;
  const call = {
    ...server,
    now: server.clock.now(),
    address: caller.address,
    requestId,
  };
  if (spec.open) return handler(check(spec.input, input), call);

  const uid = caller.uid ?? refuse('unauthenticated', 'Sign in to do that.');
  if (isPass(uid) && !spec.pass) refuse('permission-denied', NEEDS_ACCOUNT);
  const once = oncePerRequest(server, uid, `${name}-${requestId}`);
  // `once` refuses a deleted account. A command that does without it is asked here.
  let isCleared = OPEN_TO_DELETED.includes(name);
  const reply = await handler(check(spec.input, input), {
    ...call,
    uid,
    once(work) {
      isCleared = true;
      return once(work);
    },
  });
  if (!isCleared) await refuseIfDeleted(server.store, uid);
  return reply;
}
