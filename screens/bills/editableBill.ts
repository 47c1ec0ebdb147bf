import type { Bill } from '@/lib/bills/bill';
import { applyChanges, type Actor } from '@/lib/bills/changes';
import type { BillChange } from '@/lib/bills/fields';
import { membersOf } from '@/lib/groups/group';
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

/** Everyone who is on the bill or could be: the group's members, then the other seats. */
export function candidatesFor({ bill, group }: EditableBill) {
  const people = [...(group ? membersOf(group) : []), ...bill.seats];
  return [...new Map(people.map((person) => [person.id, person])).values()];
}
