import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { listNames } from '@/lib/bills/wording';
import type { Consent } from '@/lib/ledger/posting';
import { historyOf } from '@/lib/ledger/statement';
import type { WithId } from '@/lib/refs';
import { ChangedAmounts, nameOn } from './HistorySheet';
import { LeadPanel } from './Lead';

type Props = { bill: WithId<Bill> };

function ConsentRequest({ bill, consent }: Props & { consent: Consent }) {
  const { goBack } = useNavigation();
  const finalizing = useCommand('finalizeBill');
  const deleting = useCommand('deleteBill');
  const declining = useCommand('declineCorrection');
  const { id: billId, revision, postings = [] } = bill;
  const deletes = consent.action === 'delete';
  const asked = historyOf({ ...bill, postings: [...postings, consent] }).at(-1);

  async function agree() {
    if (!deletes)
      return finalizing.run({ billId, revision, shares: consent.shares });
    const sure = await askFirst({
      title: 'Delete this bill?',
      message: 'Nobody will owe you for it. This cannot be undone.',
      yes: 'Delete',
      destructive: true,
    });
    const outcome = sure && (await deleting.run({ billId }));
    if (outcome && outcome.ok && outcome.reply.deleted) goBack();
  }

  return (
    <LeadPanel tone="amber">
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          {nameOn(bill, consent.by)} wants to {deletes ? 'delete' : 'correct'}{' '}
          this bill
        </Text>
        <Text variant="secondary" color="muted">
          You would be owed less, so nothing changes unless you agree.
        </Text>
      </Column>
      {asked && <ChangedAmounts revision={asked} />}
      <Row>
        <Button
          small
          grow
          kind="quiet"
          label="Decline"
          busy={declining.busy}
          onPress={() => declining.run({ billId })}
        />
        <Button
          small
          grow
          tone="amber"
          label="Agree"
          busy={finalizing.busy || deleting.busy}
          onPress={agree}
        />
      </Row>
    </LeadPanel>
  );
}

/** On a reopened draft: that its last amounts stand, and whose consent the change waits for. */
export function CorrectionNote({ bill }: Props) {
  const { navigate } = useNavigation();
  const { uid } = useSession();
  if (!bill.finalizedAt) return null;
  const consent = bill.consent?.revision === bill.revision && bill.consent;
  if (consent && consent.waitingFor.includes(uid))
    return <ConsentRequest bill={bill} consent={consent} />;
  return (
    <Banner
      icon="history"
      title={
        consent
          ? `Waiting for ${listNames(consent.waitingFor.map((id) => nameOn(bill, id)))} to agree`
          : 'This bill is being corrected'
      }
      message="Its last amounts stand until then, and payments still count."
      action={
        <Button
          kind="link"
          label="Settle"
          onPress={() => navigate('Settle', { billId: bill.id })}
        />
      }
    />
  );
}
