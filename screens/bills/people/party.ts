import type { Bill } from '@/lib/bills/bill';
import { applyChanges, type Changer } from '@/lib/bills/changes';
import type { Change } from '@/lib/bills/fields';
import { toastError } from '@/utils/toasts';

/** A bill and the way to change it, whether it is stored or still being started. */
export type Party = Changer & {
  bill: Bill;
  /** Shows at once. Resolves false, after saying why, if it did not hold. */
  change(...changes: Change[]): Promise<boolean>;
};

/** The bill after these changes, or null after saying why they cannot be made. */
export function tryChanges(
  bill: Bill,
  changes: Change[],
  changer: Changer,
): Bill | null {
  try {
    return applyChanges(bill, changes, changer);
  } catch (error) {
    toastError(error);
    return null;
  }
}
