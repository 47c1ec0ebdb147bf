import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { dinersOf, runsBill } from '@/lib/bills/seats';
import { namesOf } from '@/lib/bills/wording';
import { doubleSeats } from '@/lib/guests/moves';
import { seatsOfferedOnBill } from '@/lib/guests/seats';
import type { WithId } from '@/lib/refs';
import { space } from '@/theme';
import { TableQr } from './BillGuestsSheet';
import { OneOfThese } from './OneOfThese';
import { SeatRequests } from './SeatRequests';

/** Whatever about who is on a bill needs a word from the reader, above its lines or its shares. */
export function BillSeatNotes({ bill }: { bill: WithId<Bill> }) {
  const { uid } = useSession();
  const online = useOnline();
  const runs = runsBill(bill, uid);
  const others = dinersOf(bill).filter((diner) => diner.uid !== uid);
  const [wantsQr, setWantsQr] = useState(others.length === 0);
  // It stays while the rest of the table is scanning it.
  const showsQr =
    wantsQr &&
    runs &&
    online &&
    !bill.finalizedAt &&
    others.every((diner) => bill.heldBackIds?.some((id) => id === diner.uid));
  const doubles = doubleSeats(bill);
  return (
    <>
      <SeatRequests scopeId={bill.id} />
      <OneOfThese
        scope={{ kind: 'bill', id: bill.id }}
        seats={seatsOfferedOnBill(bill, uid)}
      />
      {doubles.length > 0 && (
        <Banner
          tone="amber"
          icon="call-merge"
          message={`${namesOf(doubles)} turned out to be on this bill twice, and both shares stand. ${runs ? 'Reopen the bill' : 'Ask for it to be reopened'} to count them once.`}
        />
      )}
      {showsQr && (
        <Card tone="orange" style={styles.card}>
          <Row>
            <Text role="heading" aria-level={2} variant="strong" grow>
              {others.length > 0
                ? `${others.length} joined so far`
                : 'Show this to the table'}
            </Text>
            <IconButton
              icon="close"
              label="Hide the QR code"
              onPress={() => setWantsQr(false)}
            />
          </Row>
          <TableQr bill={bill} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.xs },
});
