import { useState } from 'react';
import { List, ListRow } from '@/components/List';
import { describePayers, describeTable } from '@/lib/bills/wording';
import { formatDay } from '@/lib/time';
import { DetailsSheet } from '../DetailsSheet';
import type { EditableBill } from '../editableBill';
import { PaidBySheet } from '../people/PaidBySheet';
import { TableSheet } from '../people/TableSheet';
import type { EditorStart } from '../../routes';

type Props = {
  editable: EditableBill;
  /** Called first, so that the sheet shows any guests who were only typed. */
  onOpen(): void;
  onEdit(start: EditorStart): void;
};

export function NewBillOptions({ editable, onOpen, onEdit }: Props) {
  const { bill, uid } = editable;
  const [sheet, setSheet] = useState<'table' | 'paidBy' | 'details'>();
  const shared = { editable, onClose: () => setSheet(undefined) };

  const opens = (name: typeof sheet) => () => {
    onOpen();
    setSheet(name);
  };

  function edit(start: EditorStart) {
    setSheet(undefined);
    onEdit(start);
  }

  return (
    <>
      <List>
        <ListRow
          icon="group"
          title="At the table"
          hint={describeTable(bill)}
          onPress={opens('table')}
        />
        <ListRow
          icon="credit-card"
          title={`Paid by ${describePayers(bill, uid)}`}
          onPress={opens('paidBy')}
        />
        <ListRow
          icon="drive-file-rename-outline"
          title="Name and date"
          hint={
            bill.title.endsWith(formatDay(bill.date))
              ? bill.title
              : `${bill.title} · ${formatDay(bill.date)}`
          }
          onPress={opens('details')}
        />
      </List>
      {sheet === 'table' && (
        <TableSheet
          {...shared}
          onAddDiscount={(dinerId) => edit({ start: 'discount', dinerId })}
        />
      )}
      {sheet === 'paidBy' && (
        <PaidBySheet
          {...shared}
          onAddDeposit={() => edit({ start: 'deposit' })}
        />
      )}
      {sheet === 'details' && <DetailsSheet {...shared} />}
    </>
  );
}
