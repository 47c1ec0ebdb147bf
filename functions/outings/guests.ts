import { guestNamed } from '@/lib/groups/guests';
import { LIMITS } from '@/lib/limits';
import { withGuest } from '@/lib/outings/outing';
import { planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { storeRoster } from '../groups/roster';
import { outingOfOrganizer } from './access';

export const addNamedGuest: Handler<'addNamedGuest'> = (
  { name, ...key },
  { once, store, uid },
) =>
  once(async (tx) => {
    const { plan, group } = await outingOfOrganizer(tx, key, uid);
    const known = guestNamed(group, name);
    if (known?.uid)
      refuse(
        'already-exists',
        `${known.name} answers on their own phone. If this is someone else, add a surname.`,
      );
    const guest = { id: known?.id ?? store.newId(), name: known?.name ?? name };
    const namedGuests = withGuest(
      plan.namedGuests.filter(
        ({ id, name: listed }) => id !== guest.id || listed === guest.name,
      ),
      guest,
    );
    if (!known && group.guests.length < LIMITS.guestsPerGroup)
      await storeRoster(tx, group, {
        guests: [
          ...group.guests,
          { ...guest, uid: null, hostId: uid, coveredBy: null, portion: 1 },
        ],
      });
    tx.update(planDoc(key), { namedGuests });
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
