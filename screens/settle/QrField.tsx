import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askFirst } from '@/components/Dialogs';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { userDoc } from '@/lib/account/refs';
import { photoDoc } from '@/lib/photos';
import { qrUnder } from '@/lib/settle/payment';
import { pickPhotos, shrinkPhoto } from '@/services/photoPicker';
import { radius } from '@/theme';
import { toastDone, toastError } from '@/utils/toasts';
import { StoredPhoto } from '../photos/StoredPhoto';

const LONGEST_SIDE = 1600;

export function QrField() {
  const qr = qrUnder(userDoc(useSession().uid));
  const stored = useLive(photoDoc(qr, 'thumb'));
  const adding = useCommand('setPaymentQr');
  const removing = useCommand('setPaymentQr');

  async function choose() {
    const [picked] = await pickPhotos('library');
    if (!picked) return;
    const photo = await shrinkPhoto(picked, LONGEST_SIDE);
    if ((await adding.run({ photo })).ok) toastDone('Your QR code is saved.');
  }

  async function remove() {
    const sure = await askFirst({
      title: 'Remove your QR code?',
      message: 'It also comes off the bills that you paid.',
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
        <StoredPhoto
          photo={qr}
          size="thumb"
          alt="Your payment QR code"
          contentFit="contain"
          style={styles.preview}
        />
      ) : (
        <Text variant="secondary" color="muted">
          Save your QR code from GCash, Maya or your bank app, then add that
          image here.
        </Text>
      )}
      <Row>
        <Button
          small
          grow
          kind="tinted"
          tone="sky"
          icon="qr-code-2"
          label={stored.data ? 'Replace' : 'Add QR image'}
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
  preview: { height: 200, borderRadius: radius.input },
});
