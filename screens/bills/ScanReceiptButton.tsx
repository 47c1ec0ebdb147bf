import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useReceiptCamera } from '../receipts/useReceiptCamera';
import type { BillScope, NewBillParams } from '../routes';

/** `scan` opens the camera at once, and asks "With whom?" while the photo is read. Render `sheet`. */
export function useScanReceipt(params: NewBillParams = {}) {
  const { navigate } = useNavigation();
  const camera = useReceiptCamera(() => navigate('WithWhom', params));
  return { ...camera, scan: () => camera.open('camera') };
}

type Props = Partial<ComponentProps<typeof Button>> & {
  params?: NewBillParams;
};

export function ScanReceiptButton({ params, ...look }: Props) {
  const { scan, sheet } = useScanReceipt(params);
  return (
    <>
      <Button
        icon="photo-camera"
        label="Scan a receipt"
        {...look}
        onPress={scan}
      />
      {sheet}
    </>
  );
}

/** The two ways to start a bill in a group, or on an outing. */
export function NewBillButtons(scope: BillScope) {
  const { navigate } = useNavigation();
  return (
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
  );
}
