import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { useReceiptCamera } from '../receipts/useReceiptCamera';
import type { BillScope, NewBillParams } from '../routes';

type Props = Partial<ComponentProps<typeof Button>> & {
  params?: NewBillParams;
};

/** Opens the camera at once, and asks "With whom?" while the photo is read. */
export function ScanReceiptButton({ params = {}, ...look }: Props) {
  const { navigate } = useNavigation();
  const askWithWhom = () => navigate('WithWhom', params);
  const { open, sheet } = useReceiptCamera(askWithWhom, askWithWhom);
  return (
    <>
      <Button
        icon="photo-camera"
        label="Scan a receipt"
        {...look}
        onPress={open}
      />
      {sheet}
    </>
  );
}

/** The ways to start a bill in a group, or on an outing. */
export function NewBillButtons(scope: BillScope) {
  const { navigate } = useNavigation();
  return (
    <Column gap="xs">
      <Row>
        <ScanReceiptButton grow small kind="tinted" params={scope} />
        <Button
          grow
          small
          kind="quiet"
          label="Split equally"
          onPress={() => navigate('NewBill', scope)}
        />
      </Row>
      <Button
        kind="link"
        icon="keyboard"
        label="Type a bill item by item"
        onPress={() => navigate('NewBill', { ...scope, mode: 'itemized' })}
      />
    </Column>
  );
}
