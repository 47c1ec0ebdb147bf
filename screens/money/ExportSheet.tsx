import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useAttempt } from '@/hooks/useAttempt';
import { useLive } from '@/hooks/useLive';
import { everyBillOfGroup } from '@/lib/bills/refs';
import type { Group } from '@/lib/groups/group';
import { everyDebtOfGroup } from '@/lib/ledger/refs';
import { allOf } from '@/lib/loadable';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { shareFile } from '@/services/files';
import { serverNow } from '@/services/serverClock';

type Props = { group: WithId<Group>; onClose(): void };

export function ExportSheet({ group, onClose }: Props) {
  const { run, busy, problem } = useAttempt();
  const loaded = allOf({
    bills: useLive(everyBillOfGroup(group.id)),
    debts: useLive(everyDebtOfGroup(group.id)),
  });
  const { bills = [], debts = [] } = loaded.data ?? {};
  const count = bills.filter(({ finalizedAt }) => finalizedAt).length;
  const isEmpty = count + debts.length === 0;

  async function save() {
    const { csvFileName, groupCsv } = await import('@/lib/exports/groupCsv');
    await shareFile({
      name: csvFileName(group.name, serverNow()),
      text: groupCsv(bills, debts),
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
    onClose();
  }

  return (
    <Sheet
      title="Export to a spreadsheet"
      onClose={onClose}
      footer={
        <Button
          icon="file-download"
          label="Save CSV"
          disabled={isEmpty}
          busy={busy}
          onPress={() => run(save)}
        />
      }
    >
      {loaded.status === 'ready' ? (
        <Text color="muted">
          {isEmpty
            ? 'This group has no final bills yet.'
            : `${countOf(count, 'bill')}, with a row for each share and each payment. It opens in Excel, Numbers and Google Sheets.`}
        </Text>
      ) : (
        <Unloaded state={loaded} what="the group’s bills" cards={1} />
      )}
      {!!problem && <Banner tone="red" message={problem} />}
    </Sheet>
  );
}
