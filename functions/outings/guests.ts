import { withGuest } from '@/lib/outings/namedGuests';
import { planDoc } from '@/lib/plans/refs';
import type { Handler } from '../core/handler';
import { outingOfOrganizer } from './access';

export const addNamedGuest: Handler<'addNamedGuest'> = (
  { name, ...key },
  { once, store, uid },
) =>
  once(async (tx) => {
    const { plan } = await outingOfOrganizer(tx, key, uid);
    tx.update(planDoc(key), {
      namedGuests: withGuest(plan.namedGuests, { id: store.newId(), name }),
    });
  });

export const removeNamedGuest: Handler<'removeNamedGuest'> = (
  { guestId, ...key },
  { once, uid },
) =>
  once(async (tx) => {
    const { plan } = await outingOfOrganizer(tx, key, uid);
    tx.update(planDoc(key), {
      namedGuests: plan.namedGuests.filter(({ id }) => id !== guestId),
    });
  });
