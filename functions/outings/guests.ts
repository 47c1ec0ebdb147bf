import { withGuest } from '@/lib/outings/outing';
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

export const confirmNamedGuest: Handler<'confirmNamedGuest'> = (
  { guestId, ...key },
  { once, uid },
) =>
  once(async (tx) => {
    const { plan } = await outingOfOrganizer(tx, key, uid);
    tx.update(planDoc(key), {
      namedGuests: plan.namedGuests.map((guest) =>
        guest.id === guestId ? { ...guest, optionId: undefined } : guest,
      ),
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
