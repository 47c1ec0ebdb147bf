import { List, ListRow } from '@/components/List';
import { maySeePhoto } from '@/lib/bills/seats';
import { describePayers, describeTable } from '@/lib/bills/wording';
import { useOpenDraft } from './openDraft';

/** Who is on the bill, who paid it and its receipt, each a way to more. */
export function BillFacts() {
  const { bill, uid, runs, showSheet, openEditor } = useOpenDraft();
  return (
    <List>
      <ListRow
        icon="group"
        title="At the table"
        hint={describeTable(bill)}
        onPress={() => showSheet('table')}
      />
      <ListRow
        icon="credit-card"
        title={`Paid by ${describePayers(bill, uid)}`}
        onPress={runs ? () => showSheet('paidBy') : undefined}
      />
      {runs && (
        <ListRow
          icon="edit"
          title={
            bill.mode === 'equal'
              ? 'Edit total and charges'
              : 'Edit lines and charges'
          }
          onPress={() => openEditor()}
        />
      )}
      {maySeePhoto(bill, uid) && (
        <ListRow
          icon="receipt-long"
          title="Receipt"
          onPress={() => showSheet('photo')}
        />
      )}
    </List>
  );
}
