import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { List, SwitchRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import { chatMessage } from '@/lib/exports/chatText';
import { waysToPay } from '@/lib/ledger/paymentDetails';
import { backend } from '@/services/backend';
import { shareMessage } from '../sharing/shareMessage';

type Props = {
  title: string;
  text: string;
  /** The screen that the message links to. */
  path: string;
  /** I am owed here, and so may add my own numbers. A chat never gets anyone else's. */
  owed: boolean;
  onClose(): void;
};

export function ChatSheet({ title, text, path, owed, onClose }: Props) {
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
