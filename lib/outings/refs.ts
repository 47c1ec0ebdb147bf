import type { PlanKey } from '../plans/plan';
import { planDoc } from '../plans/refs';
import { docRef, queryRef, type Located } from '../refs';
import type { Rsvp } from './outing';

export const rsvpsOf = (key: PlanKey) =>
  queryRef<Rsvp>(`${planDoc(key).path}/rsvps`);

export const rsvpDoc = (key: PlanKey, uid: string) =>
  docRef<Rsvp>(`${rsvpsOf(key).path}/${uid}`);

export const rsvpsBy = (uid: string, since: number) =>
  queryRef<Located<Rsvp>>('rsvps', {
    anyParent: true,
    where: [
      ['ownerId', '==', uid],
      ['at', '>=', since],
    ],
  });
