import { useState, type ReactNode } from 'react';
import { Column, Row } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import {
  waysToPay,
  type PayeeDetails,
  type PaymentDetails,
} from '@/lib/ledger/paymentDetails';
import type { Centavos } from '@/lib/money';
import { withAmount } from '@/lib/payqr/payload';
import { CopyButton } from '../sharing/CopyButton';
import { AmountCode } from './QrCodes';

type Props = {
  payee: Pick<PayeeDetails, 'details' | 'hasPicture'>;
  name: string;
  amount: Centavos;
  /** Loads an `OriginalCode`. Mounted only when it is looked at, since it is most of the bytes. */
  original: ReactNode;
};

export function Numbers({ details }: { details: PaymentDetails }) {
  return (
    <>
      {waysToPay(details).map(({ label, number, shown }, index) => (
        <Row key={index}>
          <Column accessible gap="none" grow>
            <Text variant="secondary" color="muted">
              {label}
            </Text>
            <Text variant="heading" selectable>
              {shown}
            </Text>
          </Column>
          <CopyButton what={`${label} number`} text={number} />
        </Row>
      ))}
      {!!details.accountName && (
        <Text variant="secondary" color="muted">
          Account name: {details.accountName}
        </Text>
      )}
    </>
  );
}

/** Where to send a payment: whichever the payee has of a code with the amount in it, their own picture and their numbers. */
export function PayQr({ payee, name, amount, original }: Props) {
  const { details, hasPicture } = payee;
  const [chosen, setChosen] = useState('');
  const code = withAmount(details.qr ?? '', amount);
  const hasAmount = 'payload' in code;
  const ways = [
    hasAmount && {
      value: 'amount',
      label: 'QR code',
      view: <AmountCode payload={code.payload} amount={amount} name={name} />,
    },
    hasPicture && {
      value: 'original',
      label: hasAmount ? 'Original' : 'QR code',
      view: original,
    },
    waysToPay(details).length > 0 && {
      value: 'number',
      label: 'Number',
      view: <Numbers details={details} />,
    },
  ].filter((way) => way !== false);
  const shown = ways.find(({ value }) => value === chosen) ?? ways[0];
  if (!shown) return null;
  return (
    <Column>
      {ways.length > 1 && (
        <Segmented<string>
          label="How to pay"
          choices={ways}
          value={shown.value}
          onChange={setChosen}
        />
      )}
      {shown.view}
    </Column>
  );
}
