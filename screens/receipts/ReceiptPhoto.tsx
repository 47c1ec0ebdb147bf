import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { useLive } from '@/hooks/useLive';
import { billDoc } from '@/lib/bills/refs';
import { photoDoc, photoUri, type Photo } from '@/lib/photos';
import type { Strip } from '@/lib/receipts/reading';
import { colors, radius, space } from '@/theme';
import { MOST_ZOOM, withinZoom } from './zoom';
import { Zoomable } from './Zoomable';

const ZOOM_STEP = 1.6;

const ABSENCES: Record<string, string> = {
  offline: 'The receipt shows once you are back online.',
  denied: 'Only the people on this bill can see its receipt.',
};

type Props = { billId: string; photoIds: string[]; height?: number };

function useReceiptPhoto(billId: string, photoId: string | undefined) {
  const parentPath = billDoc(billId).path;
  return useLive(photoId ? photoDoc({ parentPath, photoId }, 'full') : null);
}

function Viewer({ photos, action }: { photos: Photo[]; action: ReactNode }) {
  const [zoom, setZoom] = useState(1);
  return (
    <Column gap="none" grow>
      <Zoomable zoom={zoom} focus={0.5 / photos.length} onZoom={setZoom}>
        {photos.map((photo, index) => (
          <Image
            key={index}
            source={photoUri(photo)}
            accessibilityLabel={`Photo ${index + 1} of the receipt`}
            cachePolicy="none"
            allowDownscaling={false}
            style={{ width: '100%', aspectRatio: photo.width / photo.height }}
          />
        ))}
      </Zoomable>
      {/* On the left, since the amounts are on the right. */}
      <Row gap="none" style={styles.tools}>
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          disabled={zoom <= 1}
          onPress={() => setZoom(withinZoom(zoom / ZOOM_STEP))}
        />
        <IconButton
          icon="zoom-in"
          label="Zoom in"
          disabled={zoom >= MOST_ZOOM}
          onPress={() => setZoom(withinZoom(zoom * ZOOM_STEP))}
        />
        {action}
      </Row>
    </Column>
  );
}

/** A bill's one or two photos, to pan and zoom in place or on the whole screen. */
export function ReceiptPhoto({ billId, photoIds, height = 240 }: Props) {
  const [fullScreen, setFullScreen] = useState(false);
  const top = useReceiptPhoto(billId, photoIds[0]);
  const bottom = useReceiptPhoto(billId, photoIds[1]);
  if (photoIds.length === 0) return null;

  const reads = [top, bottom].slice(0, photoIds.length);
  const waiting = reads.find(({ data }) => !data);
  if (waiting) {
    const offline = waiting.status === 'offline';
    return (
      <Column centered style={[styles.frame, styles.absent, { height }]}>
        {waiting.status === 'loading' ? (
          <ActivityIndicator
            aria-label="Loading the receipt"
            color={colors.muted}
          />
        ) : (
          <>
            <Icon name={offline ? 'cloud-off' : 'hide-image'} size={32} />
            <Text variant="secondary" color="muted" centered>
              {ABSENCES[waiting.status] ?? 'The receipt did not load.'}
            </Text>
            {waiting.status === 'failed' && (
              <Button kind="link" label="Try again" onPress={waiting.retry} />
            )}
          </>
        )}
      </Column>
    );
  }

  const photos = reads.flatMap(({ data }) => data ?? []);
  const close = () => setFullScreen(false);
  return (
    <View style={[styles.frame, { height }]}>
      <Viewer
        photos={photos}
        action={
          <IconButton
            icon="fullscreen"
            label="Open the receipt full screen"
            onPress={() => setFullScreen(true)}
          />
        }
      />
      {fullScreen && (
        <Overlay label="Receipt" onClose={close}>
          <SafeAreaView style={styles.fullScreen}>
            <Row style={styles.bar}>
              <Text role="heading" aria-level={2} variant="heading" grow>
                Receipt
              </Text>
              <IconButton icon="close" label="Close" onPress={close} />
            </Row>
            <Viewer photos={photos} action={null} />
          </SafeAreaView>
        </Overlay>
      )}
    </View>
  );
}

type LineStripProps = { billId: string; photoIds: string[]; strip: Strip };

const percent = (share: number) => `${100 * share}%` as const;

/** The part of the photo that one line was read from, set level. */
export function LineStrip({ billId, photoIds, strip }: LineStripProps) {
  const { data: photo, status } = useReceiptPhoto(
    billId,
    photoIds[strip.photo],
  );
  if (!photo && status !== 'loading') return null;
  const { x, y, width, height, angle } = strip;
  return (
    <View
      accessible
      role="img"
      aria-label="This line on the receipt"
      style={[styles.window, { aspectRatio: width / height }]}
    >
      {photo && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { transform: [{ rotate: `${-angle}rad` }] },
          ]}
        >
          <Image
            source={photoUri(photo)}
            accessibilityLabel=""
            cachePolicy="memory"
            contentFit="fill"
            style={{
              position: 'absolute',
              left: percent(0.5 - x / width),
              top: percent(0.5 - y / height),
              width: percent(1 / width),
              height: percent(photo.height / photo.width / height),
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  absent: { justifyContent: 'center', padding: space.lg },
  tools: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.frost,
  },
  fullScreen: { flex: 1, backgroundColor: colors.page },
  bar: { padding: space.sm, paddingLeft: space.lg },
  window: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: space.sm,
    backgroundColor: colors.skeleton,
  },
});
