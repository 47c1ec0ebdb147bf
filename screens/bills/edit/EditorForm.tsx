import type { Bill, BillLine, ChargeName, Fee } from '@/lib/bills/bill';
import {
  dropRow,
  putRow,
  putLine,
  type ReceiptDiscount,
} from '@/lib/bills/edits';
import type { Receipt } from '@/lib/bills/fields';
import type { WithId } from '@/lib/refs';
import { toastError, toastUndo } from '@/utils/toasts';
import { ChargeSheet, FeeSheet, PrintedSheet } from './chargeSheets';
import { DiscountSheet } from './DiscountSheet';
import { LineSheet } from './LineSheet';

/** A receipt, the bill that it makes, and the way to change it. */
export type EditedReceipt = {
  bill: WithId<Bill>;
  receipt: Receipt;
  edit(change: (receipt: Receipt) => Receipt): void;
  /** Called as a form opens. */
  hold?(): void;
};

/** With no line, fee or discount, the form adds one. */
export type OpenForm =
  | { kind: 'line'; line?: BillLine }
  | { kind: 'fee'; fee?: Fee }
  | { kind: 'discount'; discount?: ReceiptDiscount; dinerId?: string }
  | { kind: 'charge'; name: ChargeName }
  | { kind: 'printedSubtotal' | 'rounding' | 'deposit' | 'amountDue' };

type Props = { form: OpenForm; edits: EditedReceipt; onClose(): void };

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
    list: 'lines' | 'fees' | 'discounts',
    row: BillLine | Fee | ReceiptDiscount,
  ) {
    const place = receipt[list].findIndex(({ id }) => id === row.id);
    edits.edit((mine) => dropRow(mine, list, row.id));
    toastUndo(`Deleted ${row.label}.`, () =>
      tryEdit((mine) => putRow(mine, list, row, place)),
    );
    onClose();
  }

  switch (form.kind) {
    case 'line':
      return (
        <LineSheet
          bill={bill}
          line={form.line}
          onSave={(line) => tryEdit((mine) => putLine(mine, line))}
          onDelete={(line) => remove('lines', line)}
          onClose={onClose}
        />
      );
    case 'fee':
      return (
        <FeeSheet
          fee={form.fee}
          onSave={(fee) =>
            tryEdit((mine) => putRow(mine, 'fees', fee)) && onClose()
          }
          onDelete={(fee) => remove('fees', fee)}
          onClose={onClose}
        />
      );
    case 'discount':
      return (
        <DiscountSheet
          bill={bill}
          discount={form.discount}
          dinerId={form.dinerId}
          onSave={(discount) =>
            tryEdit((mine) => putRow(mine, 'discounts', discount)) && onClose()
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
    case 'rounding':
    case 'deposit':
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
