import uuid from 'react-native-uuid';
import type { Bill } from '@/lib/bills/bill';
import { applyChanges, type Actor } from '@/lib/bills/changes';
import type { BillChange } from '@/lib/bills/fields';
import { seatOfPerson } from '@/lib/bills/seats';
import { seatsOfGroup } from '@/lib/guests/seats';
import type { WithId } from '@/lib/refs';
import { toastError } from '@/utils/toasts';

/** A bill and the way to change it, whether it is stored or still being started. */
export type EditableBill = Actor & {
  bill: WithId<Bill>;
  /** Shows at once. False, after saying why, if it cannot be made. */
  change(...changes: BillChange[]): boolean;
};

/** The bill after these changes, or null after saying why they cannot be made. */
export function tryChanges(...change: Parameters<typeof applyChanges>) {
  try {
    return applyChanges(...change);
  } catch (error) {
    toastError(error);
    return null;
  }
}

/** Everyone who is on the bill or could be: the group's members and guests, then the other seats. Merged seats show once. */
export function candidatesFor({ bill, group }: EditableBill) {
  const people = [
    ...(group ? seatsOfGroup(group) : []).filter(
      ({ id }) => (seatOfPerson(bill, id)?.id ?? id) === id,
    ),
    ...bill.seats.filter(
      (seat) =>
        !seat.mergedInto || seatOfPerson(bill, seat.mergedInto) === seat,
    ),
  ];
  return [...new Map(people.map((person) => [person.id, person])).values()];
}

/** For a line, a discount or a guest. Short, since every claim repeats it. */
export const newId = () => uuid.v4().slice(-12);
