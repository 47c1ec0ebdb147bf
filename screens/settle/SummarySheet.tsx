import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { List, SwitchRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import type { Bill } from '@/lib/bills/bill';
import { mainPayer } from '@/lib/bills/paidBy';
import { billPath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { waysToPay } from '@/lib/settle/payment';
import { summaryText, type SeatedShare } from '@/lib/settle/summary';
import { backend } from '@/services/backend';
import { shareMessage } from '../sharing/shareMessage';

type Props = { bill: WithId<Bill>; shares: SeatedShare[]; onClose(): void };

export function SummarySheet({ bill, shares, onClose }: Props) {
  const me = useProfile().profile.data;
  const [withDetails, setWithDetails] = useState(false);
  // A chat holds more people than the bill does, so only the payer may put their numbers there.
  const details = me?.id === mainPayer(bill).id ? (me.payment ?? {}) : {};
  const url = backend().config.publicUrl + billPath(bill.id);
  const text = summaryText(
    { ...bill, payerName: mainPayer(bill).name },
    shares,
    withDetails ? details : {},
    url,
  );
  return (
    <Sheet
      title="Summary for the chat"
      onClose={onClose}
      footer={
        <Button
          icon="send"
          label="Share"
          onPress={() => shareMessage(text).then(onClose)}
        />
      }
    >
      {waysToPay(details).length > 0 && (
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
          {text}
        </Text>
      </Card>
    </Sheet>
  );
}
