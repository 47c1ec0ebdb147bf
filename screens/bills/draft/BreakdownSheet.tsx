import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { explainShare } from '@/lib/bills/explain';
import { withoutWideGap } from '@/lib/bills/split';
import { sumOfAmounts } from '@/lib/bills/totals';
import { StatementRows } from '../../money/StatementRows';
import { useTable, type DraftSheetProps } from './openDraft';

export function BreakdownSheet({ draft, onClose }: DraftSheetProps) {
  const { dinerId, other } = draft;
  const table = useTable(draft);
  const rows = explainShare(withoutWideGap(table), dinerId);
  const total = { label: 'So far', amount: sumOfAmounts(rows), sum: true };
  return (
    <Sheet
      title={other?.name ?? 'Your share'}
      onClose={onClose}
      footer={rows.length > 0 && <StatementRows rows={[total]} />}
    >
      {rows.length > 0 && <StatementRows rows={rows} />}
      <Text variant="secondary" color="muted">
        {rows.length > 0
          ? 'This can still change until the bill is finalized.'
          : 'Nothing is claimed yet.'}
      </Text>
    </Sheet>
  );
}
