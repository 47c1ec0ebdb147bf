import { z } from 'zod/v3';
import { idField } from '@/lib/fields';
import { restaurantDoc } from '@/lib/places/refs';
import { refuse } from '@/lib/refusal';
import type { Server } from '../core/server';
import { bookingContactDoc } from './refs';

const addressField = z.string().trim().email().nullable();

/** Turns requests on for a restaurant that has agreed to them, or off with null. Returns its name. */
export async function setBookingRequests(
  { store, clock }: Pick<Server, 'store' | 'clock'>,
  restaurantId: string,
  address: string | null,
): Promise<string> {
  const { success, data: email } = addressField.safeParse(address);
  if (!success)
    refuse('invalid-argument', `"${address}" is not one email address.`);
  return store.transact(async (tx) => {
    const ref = restaurantDoc(restaurantId);
    const { name } =
      (idField.safeParse(restaurantId).success && (await tx.get(ref))) ||
      refuse('not-found', `No restaurant has the id "${restaurantId}".`);
    if (email) tx.set(bookingContactDoc(restaurantId), { email });
    else tx.delete(bookingContactDoc(restaurantId));
    tx.update(ref, {
      bookingMode: email ? 'request' : 'phone',
      updatedAt: clock.now(),
    });
    return name;
  });
}
