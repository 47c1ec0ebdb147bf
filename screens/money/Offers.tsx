import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import type { Balance } from '@/lib/ledger/balances';
import { offersOn, offersOnPayment, type Offer } from '@/lib/ledger/offers';
import { paymentsIn } from '@/lib/ledger/payments';
import type { StepName } from '@/lib/ledger/steps';
import { formatPesos } from '@/lib/money';
import { haptics } from '@/utils/haptics';
import { toastUndo } from '@/utils/toasts';
import { AmountSheet } from './AmountSheet';

const ICONS: Record<StepName, IconName> = {
  markPaid: 'payments',
  undoPaid: 'undo',
  markReceived: 'check-circle-outline',
  undoReceived: 'undo',
  markNotReceived: 'money-off',
  forgiveDebt: 'volunteer-activism',
  disputeDebt: 'outlined-flag',
  withdrawDispute: 'undo',
  stopReminders: 'notifications-off',
  resumeReminders: 'notifications-active',
};

/** The way back from the latest payment that still stands. */
export function undoOffers(balance: Balance, uid: string): Offer[] {
  const latest = paymentsIn(balance.debts).find(({ state }) =>
    ['marked', 'received'].includes(state),
  );
  return (latest ? offersOnPayment(latest, balance, uid) : []).filter(
    ({ name }) => name === 'undoPaid' || name === 'undoReceived',
  );
}

function isSure({ name, input }: Offer) {
  const amount = formatPesos(input.amount);
  if (name === 'disputeDebt')
    return askFirst({
      title: `Dispute ${amount}?`,
      message:
        'Whoever paid is told. It stays out of totals and reminders until they correct or forgive it, or you take this back.',
      yes: 'Dispute it',
    });
  return (
    name !== 'forgiveDebt' ||
    askFirst({
      title: `Forgive ${amount}?`,
      message: 'They will no longer owe it. This cannot be undone.',
      yes: 'Forgive',
    })
  );
}

type Props = { offer: Offer; balance?: Balance };

/** `take` takes the offer as it stands, and `askAmount` opens `sheet` first. */
function useOffer({ offer, balance }: Props) {
  const { run, busy } = useCommand(offer.name);
  const undoing = useCommand('undoReceived');
  // The sheet keeps the offer that opened it, so that a retry cannot pay twice.
  const [asked, setAsked] = useState<Offer | null>(null);
  const { input } = offer;
  const otherName = balance?.other.name ?? 'them';

  async function take() {
    if (!(await isSure(offer)) || !(await run(input)).ok) return;
    haptics.success();
    if (offer.name !== 'markReceived' || input.amount === 0) return;
    const debts = Object.fromEntries(
      Object.entries(input.debts).map(([id, revision]) => [id, revision + 1]),
    );
    // In a list of names, a thumb can land on the wrong row.
    toastUndo(`${formatPesos(input.amount)} received from ${otherName}.`, () =>
      undoing.run({ ...input, debts }),
    );
  }

  const sheet = asked && (
    <AmountSheet
      offer={asked}
      otherName={otherName}
      onClose={() => setAsked(null)}
    />
  );
  return { take, askAmount: () => setAsked(offer), busy, sheet };
}

type Look = Partial<ComponentProps<typeof Button>>;

export function OfferButton({ offer, balance, ...look }: Props & Look) {
  const { take, askAmount, busy, sheet } = useOffer({ offer, balance });
  return (
    <>
      <Button
        label={offer.label}
        busy={busy}
        onPress={offer.anyAmount ? askAmount : take}
        {...look}
      />
      {sheet}
    </>
  );
}

function OfferRow({ offer, balance }: Props) {
  const { take, askAmount, busy, sheet } = useOffer({ offer, balance });
  return (
    <>
      <ListRow
        icon={ICONS[offer.name]}
        title={offer.label}
        color={busy ? 'muted' : undefined}
        trailing={null}
        onPress={offer.anyAmount ? askAmount : take}
      />
      {sheet}
    </>
  );
}

type ListProps = { offers: Offer[]; balance?: Balance };

/** The rarer steps. */
export function OfferList({ offers, balance }: ListProps) {
  if (offers.length === 0) return null;
  return (
    <List>
      {offers.map((offer) => (
        <OfferRow key={offer.name} offer={offer} balance={balance} />
      ))}
    </List>
  );
}

function PayButtons(props: Props) {
  const { take, askAmount, busy, sheet } = useOffer(props);
  const { label, anyAmount } = props.offer;
  return (
    <Row>
      {anyAmount && (
        <Button
          small
          kind="quiet"
          label="Other amount"
          onPress={askAmount}
          style={styles.other}
        />
      )}
      <Button grow label={label} busy={busy} onPress={take} />
      {sheet}
    </Row>
  );
}

type NextProps = {
  balance: Balance;
  /** Says with whom, where there are several. */
  named?: boolean;
};

/**
 * What moves a balance towards settled. Money going out is orange and money coming
 * in is mint, and money that nobody has said they sent is never one tap away.
 */
export function NextStep({ balance, named }: NextProps) {
  const { uid } = useSession();
  const { next: offer } = offersOn(balance, uid);
  if (!offer) return null;
  const { me, other } = balance;
  return (
    <>
      {(named || me.uid !== uid) && (
        <Text variant="label" color="muted" centered>
          {me.uid === uid ? 'With' : `For ${me.name}, with`} {other.name}
        </Text>
      )}
      {offer.name === 'markPaid' ? (
        <PayButtons offer={offer} balance={balance} />
      ) : (
        <OfferButton
          tone="mint"
          kind={offer.input.paymentId ? 'solid' : 'tinted'}
          icon="call-received"
          offer={offer}
          balance={balance}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  other: { alignSelf: 'stretch', maxWidth: '38%' },
});
