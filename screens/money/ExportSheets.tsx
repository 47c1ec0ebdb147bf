import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { List, SwitchRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useAttempt } from '@/hooks/useAttempt';
import { useLive } from '@/hooks/useLive';
import { useProfile } from '@/hooks/useProfile';
import { everyBillOfGroup } from '@/lib/bills/refs';
import { chatMessage } from '@/lib/exports/chatText';
import type { Group } from '@/lib/groups/group';
import { waysToPay } from '@/lib/ledger/paymentDetails';
import { everyDebtOfGroup } from '@/lib/ledger/refs';
import { allOf } from '@/lib/loadable';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { backend } from '@/services/backend';
import { shareFile } from '@/services/files';
import { serverNow } from '@/services/serverClock';
import { shareMessage } from '../sharing/shareMessage';

type ChatProps = {
  title: string;
  text: string;
  /** The screen that the message links to. */
  path: string;
  /** I am owed here, and so may add my own numbers. A chat never gets anyone else's. */
  owed: boolean;
  onClose(): void;
};

export function ChatSheet({ title, text, path, owed, onClose }: ChatProps) {
  const me = useProfile().profile.data;
  const [withDetails, setWithDetails] = useState(false);
  const details = me?.payment ?? {};
  const message = chatMessage(
    text,
    backend().config.publicUrl + path,
    withDetails ? { name: me?.displayName ?? 'me', details } : undefined,
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          icon="send"
          label="Share"
          onPress={() => shareMessage(message).then(onClose)}
        />
      }
    >
      {owed && waysToPay(details).length > 0 && (
        <List>
          <SwitchRow
            title="Include my payment details"
            value={withDetails}
            onChange={setWithDetails}
          />
        </List>
      )}
      <Card>
        <Text variant="secondary" selectable>
          {message}
        </Text>
      </Card>
    </Sheet>
  );
}

type CsvProps = { group: WithId<Group>; onClose(): void };

export function CsvSheet({ group, onClose }: CsvProps) {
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
