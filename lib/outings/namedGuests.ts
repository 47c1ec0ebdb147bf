import { refuse } from '../refusal';
import type { NamedGuest } from './outing';

const MOST_NAMED_GUESTS = 50;

export function withGuest(guests: NamedGuest[], guest: NamedGuest) {
  if (guests.length >= MOST_NAMED_GUESTS)
    refuse(
      'resource-exhausted',
      `You can add at most ${MOST_NAMED_GUESTS} people by name.`,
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
