import { LIMITS } from '../limits';
import { refuse } from '../refusal';
import type { NamedGuest } from './outing';

export function withGuest(guests: NamedGuest[], guest: NamedGuest) {
  if (guests.length >= LIMITS.namedGuestsPerPlan)
    refuse(
      'resource-exhausted',
      `You can add at most ${LIMITS.namedGuestsPerPlan} people by name.`,
    );
  if (
    guests.some(({ name }) => name.toLowerCase() === guest.name.toLowerCase())
  )
    refuse(
      'already-exists',
      'That name is on the list. Add a surname to tell them apart.',
    );
  return [...guests, guest];
}
