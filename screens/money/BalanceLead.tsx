import type { ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import type { Balance } from '@/lib/ledger/balances';
import { amountToPaste } from '@/lib/ledger/paymentDetails';
import { CopyButton } from '../sharing/CopyButton';
import { Lead } from './Lead';
import { OfferButton, undoOffers } from './Offers';
import { amountToSend, PayTo } from './PayTo';
import { standingOf } from './standing';

type Props = { balance: Balance; children?: ReactNode };

/** Where I stand with one person and, if I owe, where to send it. */
export function BalanceLead({ balance, children }: Props) {
  const { uid } = useSession();
  const toSend = amountToSend(balance, uid);
  const [undo] = balance.outgoing.length > 0 ? undoOffers(balance, uid) : [];
  return (
    <Lead
      {...standingOf(balance, uid)}
      action={
        toSend > 0 && <CopyButton what="amount" text={amountToPaste(toSend)} />
      }
    >
      <PayTo balance={balance} />
      {undo && (
        <OfferButton
          small
          kind="tinted"
          tone="sky"
          offer={undo}
          balance={balance}
        />
      )}
      {children}
    </Lead>
  );
}
