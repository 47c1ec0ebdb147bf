import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';
import { mayActFor, maySeePhoto } from '@/lib/bills/bill';
import { stillClaiming } from '@/lib/bills/claims';
import { isUnclaimed } from '@/lib/bills/table';
import { space } from '@/theme';
import { DraftNotes } from './DraftNotes';
import { useOpenDraft } from './openDraft';

export function ClaimingHeader() {
  const { bill, table, claims, uid, runs, other, showSheet, openEditor } =
    useOpenDraft();
  const members = bill.diners.filter(({ guest }) => !guest).length;
  const done = members - stillClaiming(bill, claims).length;
  const lines = table.items.length;
  const claimed = lines - table.items.filter(isUnclaimed).length;
  const claimsForOthers =
    runs || bill.diners.some((diner) => mayActFor(bill, uid, diner));

  return (
    <Column gap="sm" style={styles.header}>
      <DraftNotes />
      <Column gap="none">
        <Row spread>
          <Text role="heading" aria-level={2} variant="heading">
            Tap what {other ? 'they' : 'you'} had
          </Text>
          <Button
            kind="link"
            icon="group"
            label={`${done} of ${members} done`}
            style={styles.done}
            onPress={() => showSheet('progress')}
          />
        </Row>
        <Row>
          <Column grow>
            <Meter value={claimed} of={lines} />
          </Column>
          <Text variant="caption" color="muted" figures>
            {claimed} of {lines} claimed
          </Text>
        </Row>
      </Column>
      <Row wrap style={styles.tools}>
        {claimsForOthers && (
          <Chip label="Claim for…" onPress={() => showSheet('progress')} />
        )}
        {runs && <Chip label="Who pays" onPress={() => showSheet('whoPays')} />}
        {runs ? (
          <Chip icon="edit" label="Edit" onPress={() => openEditor()} />
        ) : (
          maySeePhoto(bill, uid) && (
            <Chip
              icon="receipt-long"
              label="Receipt"
              onPress={() => showSheet('photo')}
            />
          )
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.xs },
  done: { paddingRight: 0 },
  tools: { marginTop: space.xs },
});
