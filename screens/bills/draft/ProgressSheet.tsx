import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { mayActFor, type Diner } from '@/lib/bills/bill';
import { stillClaiming } from '@/lib/bills/claims';
import { linesClaimedBy } from '@/lib/bills/table';
import { describeGuest, listNames } from '@/lib/bills/wording';
import { RemindButton } from '../../notices/RemindButton';
import type { DraftSheetProps } from './openDraft';

/** Who is done, and the way to claim for someone else. */
export function ProgressSheet({ draft, onClose }: DraftSheetProps) {
  const { bill, table, claims, uid, runs, actFor, showSheet } = draft;
  const waiting = stillClaiming(bill, claims);
  const mayChoose = (diner: Diner) => mayActFor(bill, uid, diner);

  function describe(diner: Diner) {
    const labels = linesClaimedBy(table, diner.id).map(({ label }) => label);
    const claimed = listNames(labels) || 'No claims';
    return diner.guest ? `${describeGuest(bill, diner)} · ${claimed}` : claimed;
  }

  function status({ id, guest }: Diner) {
    if (guest) return undefined;
    return waiting.includes(id) ? (
      <Pill tone="amber" label="Not yet" />
    ) : (
      <Pill tone="mint" icon="check" label="Done" />
    );
  }

  function choose(diner: Diner) {
    actFor(diner.id);
    onClose();
  }

  return (
    <Sheet
      title="At the table"
      onClose={onClose}
      footer={
        runs && (
          <>
            {waiting.some((id) => id !== uid) && (
              <RemindButton
                command="remindClaims"
                input={{ billId: bill.id }}
                label="Remind those not done"
              />
            )}
            <Button
              small
              kind="quiet"
              icon="group-add"
              label="Add or remove diners"
              onPress={() => showSheet('diners')}
            />
          </>
        )
      }
    >
      {bill.diners.some(mayChoose) && (
        <Text variant="secondary" color="muted">
          Tap {runs ? 'someone' : 'your guest'} to claim for them.
        </Text>
      )}
      <List>
        {bill.diners.map((diner) => (
          <ListRow
            key={diner.id}
            leading={<Avatar person={diner} size={32} />}
            title={diner.name}
            hint={describe(diner)}
            trailing={status(diner)}
            onPress={mayChoose(diner) ? () => choose(diner) : undefined}
          />
        ))}
      </List>
    </Sheet>
  );
}
