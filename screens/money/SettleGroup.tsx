import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { memberName, type Group } from '@/lib/groups/group';
import { revisionsOf } from '@/lib/ledger/actions';
import { peopleIn } from '@/lib/ledger/balances';
import type { Debt } from '@/lib/ledger/debt';
import { latestSettleUpOf } from '@/lib/ledger/refs';
import { isUndoable, type SettleUpPreview } from '@/lib/ledger/settleUp';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { formatDay } from '@/lib/time';
import { haptics } from '@/utils/haptics';
import { TransferList } from './GroupLists';
import { Lead } from './Lead';

/** `debts` are the group's open ones. */
type Props = { group: WithId<Group>; debts: Debt[] };

type SheetProps = Props & { preview: SettleUpPreview; onClose(): void };

/** The preview holds still, so that what is confirmed is what was read. */
export function SettleGroupSheet({
  group,
  preview,
  onClose,
  ...open
}: SheetProps) {
  const { run, busy, problem } = useCommand('settleGroup', { inline: true });
  const { debts, before, transfers } = preview;
  const [leftOut] = useState(open.debts.length - debts.length);
  const instead =
    before.length > transfers.length ? `, not ${before.length}` : '';

  async function settle() {
    if (!(await run({ groupId: group.id, debts: revisionsOf(debts) })).ok)
      return;
    haptics.success();
    onClose();
  }

  return (
    <Sheet
      title="Settle the group"
      onClose={onClose}
      footer={
        <>
          {!!problem && <Banner tone="red" message={problem} />}
          <Button
            label="Confirm and tell everyone"
            busy={busy}
            onPress={settle}
          />
        </>
      }
    >
      <Lead
        tone="mint"
        headline={
          transfers.length > 0
            ? countOf(transfers.length, 'transfer') + instead
            : 'It all cancels out'
        }
        note={`This replaces ${countOf(debts.length, 'debt')}, and nobody pays more or gets less. Anyone in it can undo it until someone pays.`}
      />
      {transfers.length > 0 && (
        <TransferList transfers={transfers} people={peopleIn(debts)} />
      )}
      {leftOut > 0 && (
        <Text variant="secondary" color="muted">
          It leaves out {countOf(leftOut, 'debt')}: any that are disputed, being
          paid or being corrected, or with someone who is not a member.
        </Text>
      )}
    </Sheet>
  );
}

/** Says who last settled the group, for as long as I can undo it. */
export function SettleUpNote({ group, debts }: Props) {
  const { uid } = useSession();
  const [latest] = useLive(latestSettleUpOf(group.id)).data ?? [];
  const { run, busy } = useCommand('undoSettleGroup');
  if (!latest?.affectedIds.includes(uid) || !isUndoable(latest, debts))
    return null;

  const { id: settleUpId, by, at, replaced, transfers } = latest;
  async function undo() {
    const sure = await askFirst({
      title: 'Undo the settle-up?',
      message:
        'Everyone goes back to owing bill by bill, and is told. Check first that nobody has already sent their transfer.',
      yes: 'Undo it',
    });
    if (sure) await run({ settleUpId });
  }

  return (
    <Banner
      icon="call-merge"
      message={`${by === uid ? 'You' : memberName(group, by)} turned ${countOf(Object.keys(replaced).length, 'debt')} into ${countOf(Object.keys(transfers).length, 'transfer')} on ${formatDay(at)}.`}
      action={<Button kind="link" label="Undo" busy={busy} onPress={undo} />}
    />
  );
}
