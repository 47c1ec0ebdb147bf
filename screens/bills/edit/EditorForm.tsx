import type { BillLine, ChargeName } from '@/lib/bills/bill';
import {
  dropEntry,
  putEntry,
  putLine,
  type ReceiptDiscount,
} from '@/lib/bills/edits';
import type { Receipt } from '@/lib/bills/fields';
import { toastError, toastUndo } from '@/utils/toasts';
import { ChargeSheet } from './ChargeSheet';
import { DiscountSheet } from './DiscountSheet';
import { LineSheet } from './LineSheet';
import { PrintedSheet } from './PrintedSheet';
import type { ReceiptEdits } from './useReceiptEdits';

/** With no line or discount, the form adds one. */
export type Form =
  | { kind: 'line'; line?: BillLine }
  | { kind: 'discount' | 'personalDiscount'; discount?: ReceiptDiscount }
  | { kind: 'charge'; name: ChargeName }
  | { kind: 'printedSubtotal' | 'amountDue' };

type Props = { form: Form; edits: ReceiptEdits; onClose(): void };

export function EditorForm({ form, edits, onClose }: Props) {
  const { bill, receipt } = edits;

  function tryEdit(change: (receipt: Receipt) => Receipt): boolean {
    try {
      edits.edit(change);
      return true;
    } catch (error) {
      toastError(error);
      return false;
    }
  }

  function saveFields(fields: Partial<Receipt>) {
    edits.edit((mine) => ({ ...mine, ...fields }));
    onClose();
  }

  function remove(
    list: 'lines' | 'discounts',
    entry: BillLine | ReceiptDiscount,
  ) {
    const place = receipt[list].findIndex(({ id }) => id === entry.id);
    edits.edit((mine) => dropEntry(mine, list, entry.id));
    toastUndo(`Deleted ${entry.label}.`, () =>
      tryEdit((mine) => putEntry(mine, list, entry, place)),
    );
    onClose();
  }

  switch (form.kind) {
    case 'line':
      return (
        <LineSheet
          line={form.line}
          onSave={(line) => tryEdit((mine) => putLine(mine, line))}
          onDelete={(line) => remove('lines', line)}
          onClose={onClose}
        />
      );
    case 'discount':
    case 'personalDiscount':
      return (
        <DiscountSheet
          bill={bill}
          discount={form.discount}
          startsPersonal={form.kind === 'personalDiscount'}
          onSave={(discount) =>
            tryEdit((mine) => putEntry(mine, 'discounts', discount)) &&
            onClose()
          }
          onDelete={(discount) => remove('discounts', discount)}
          onClose={onClose}
        />
      );
    case 'charge':
      return (
        <ChargeSheet
          name={form.name}
          receipt={receipt}
          subtotal={bill.subtotal}
          onSave={saveFields}
          onClose={onClose}
        />
      );
    case 'printedSubtotal':
    case 'amountDue':
      return (
        <PrintedSheet
          name={form.kind}
          bill={bill}
          onSave={saveFields}
          onClose={onClose}
        />
      );
  }
}
