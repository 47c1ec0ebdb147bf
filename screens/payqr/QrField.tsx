import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askFirst } from '@/components/Dialogs';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { readPayload } from '@/lib/payqr/payload';
import { paymentQrOf } from '@/lib/payqr/refs';
import { photoDoc } from '@/lib/photos';
import { pickPhotos, shrinkPhoto } from '@/services/photoPicker';
import { radius } from '@/theme';
import { toastError } from '@/utils/toasts';
import { StoredPhoto } from '../photos/StoredPhoto';

// A screenshot keeps its pixels, or a small code in it could not be read.
const LONGEST_SIDE = 2800;

function ReadResult() {
  const code = readPayload(useProfile().profile.data?.payment?.qr ?? '');
  const isRead = 'fields' in code;
  return (
    <Column grow gap="xs">
      <Text variant="strong" color={isRead ? 'mint' : 'amber'}>
        {isRead ? (code.name ?? 'QR Ph code') : 'Shown as a picture'}
      </Text>
      <Text variant="secondary" color="muted">
        {isRead
          ? 'Each person gets this code with their exact amount in it, and can open the whole picture.'
          : 'We could not read one QR Ph code here, so people will type the amount. A sharper picture may work.'}
      </Text>
    </Column>
  );
}

export function QrField() {
  const qr = paymentQrOf(useSession().uid);
  const stored = useLive(photoDoc(qr, 'thumb'));
  const adding = useCommand('setPaymentQr');
  const removing = useCommand('setPaymentQr');

  async function choose() {
    const [picked] = await pickPhotos('library');
    if (!picked) return;
    const photo = await shrinkPhoto(picked, LONGEST_SIDE);
    await adding.run({ photo });
  }

  async function remove() {
    const sure = await askFirst({
      title: 'Remove your QR code?',
      message: 'People who owe you will no longer see it.',
      yes: 'Remove',
      destructive: true,
    });
    if (sure) await removing.run({ photo: null });
  }

  if (stored.status !== 'ready')
    return <Unloaded state={stored} what="your QR code" cards={1} />;
  return (
    <Card>
      {stored.data ? (
        <Row gap="md">
          <StoredPhoto
            photo={qr}
            size="thumb"
            alt="Your payment QR code"
            contentFit="contain"
            style={styles.preview}
          />
          <ReadResult />
        </Row>
      ) : (
        <Text variant="secondary" color="muted">
          Add your QR code from GCash, Maya or your bank, and each person gets
          it with their exact amount. A screenshot will do.
        </Text>
      )}
      <Row>
        <Button
          small
          grow
          kind="tinted"
          tone="sky"
          icon="qr-code-2"
          label={stored.data ? 'Replace' : 'Add QR code'}
          busy={adding.busy}
          onPress={() => choose().catch(toastError)}
        />
        {stored.data && (
          <Button
            small
            grow
            kind="quiet"
            label="Remove"
            busy={removing.busy}
            onPress={remove}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { width: 96, height: 120, borderRadius: radius.input },
});
