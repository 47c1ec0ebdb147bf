import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { photoUri } from '@/lib/photos';
import type { Strip } from '@/lib/receipts/reading';
import { colors, space } from '@/theme';
import { useReceiptPhoto } from './ReceiptPhoto';

type Props = { billId: string; photoIds: string[]; strip: Strip };

const percent = (share: number) => `${100 * share}%` as const;

/** The part of the photo that one line was read from, set level. */
export function LineStrip({ billId, photoIds, strip }: Props) {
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
  window: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: space.sm,
    backgroundColor: colors.skeleton,
  },
});
