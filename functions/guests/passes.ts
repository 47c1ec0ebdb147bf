import { userDoc } from '@/lib/account/refs';
import { everyBillOf } from '@/lib/bills/refs';
import { groupsOf } from '@/lib/groups/refs';
import type { SeatTransfer } from '@/lib/guests/moves';
import { FORMER_GUEST } from '@/lib/guests/pass';
import { seatRequestDoc, seatRequestsBy } from '@/lib/guests/refs';
import type { Scope } from '@/lib/guests/seats';
import { currentSeatId } from '@/lib/ledger/debt';
import { withHolder } from '@/lib/ledger/holders';
import { refuse } from '@/lib/refusal';
import { DAY } from '@/lib/time';
import { deletionDoc } from '../account/refs';
import { drain } from '../core/drain';
import type { Handler } from '../core/handler';
import type { Server } from '../core/server';
import { writeLast } from '../core/writeLast';
import { addMember } from '../groups/joining';
import { storeDebts } from '../ledger/debts';
import { everyDebtOf } from '../ledger/refs';
import { passIdOf } from './joining';
import { moveSeat, readSeating } from './moveSeat';

type NewHolder = Omit<SeatTransfer, 'seatId'>;

/** Passes on the one seat that a pass holds in a group or on a bill. */
const passOnSeat = (
  { store, clock }: Server,
  scope: Scope,
  passId: string,
  holder: NewHolder,
) =>
  store.transact((whole) =>
    writeLast(whole, async (tx) => {
      const seating = await readSeating(tx, scope);
      const seat = seating?.seats.find(({ uid }) => uid === passId);
      if (!seating || !seat) return;
      const joined =
        seating.bill || !holder.uid
          ? seating
          : {
              ...seating,
              group: await addMember(
                tx,
                clock.now(),
                seating.group,
                holder.uid,
              ),
            };
      const bills = seating.bill ? [{ bill: seating.bill, seat }] : [];
      await moveSeat(
        tx,
        joined,
        { bills, debts: [] },
        { ...holder, seatId: currentSeatId(seat) },
      );
    }),
  );

/** A transaction to a bill, each safe to repeat. Debts go last, as a bill may be finalized meanwhile. */
async function passOnMoney(server: Server, passId: string, holder: NewHolder) {
  const { store } = server;
  for (const { id } of await store.list(everyBillOf(passId)))
    await passOnSeat(server, { kind: 'bill', id }, passId, holder);
  const { name, uid, intoId: mergedInto } = holder;
  await drain(store, everyDebtOf(passId), (tx, debt) =>
    storeDebts(tx, [withHolder(debt, passId, { name, uid, mergedInto })]),
  );
}

export const keepPass: Handler<'keepPass'> = async ({ key }, call) => {
  const { store, auth, uid, now } = call;
  const passId = passIdOf(key);
  const name = (await store.get(userDoc(uid)))?.displayName;
  // Refuses a deleted account, before anything is given to it.
  await call.once(async () => {});
  if (!name) refuse('failed-precondition', 'Enter your name first.');

  const holder = { name, uid, intoId: uid };
  try {
    for (const { id } of await store.list(groupsOf(passId)))
      await passOnSeat(call, { kind: 'group', id }, passId, holder);
  } finally {
    // A group that is full must not keep their money from them.
    await passOnMoney(call, passId, holder);
  }
  await drain(store, seatRequestsBy(passId), (tx, { id, deciderIds }) =>
    tx.update(seatRequestDoc(id), {
      uid,
      name,
      deciderIds: deciderIds.filter((other) => other !== uid),
    }),
  );
  // Its token would otherwise stay good for up to an hour.
  await store.transact(async (tx) =>
    tx.set(deletionDoc(passId), {
      dueAt: null,
      expiresAt: new Date(now + DAY),
    }),
  );
  await auth.deleteUsers([passId]);
};

/** An erased pass's seats stay on their bills, with their amounts and no name. */
export const eraseGuest = (server: Server, passId: string) =>
  passOnMoney(server, passId, { name: FORMER_GUEST, uid: null });
