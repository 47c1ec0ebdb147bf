import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { useLive } from '@/hooks/useLive';
import {
  photoDoc,
  photoUri,
  type PhotoKey,
  type PhotoSize,
} from '@/lib/photos';
import { colors } from '@/theme';

type Props = Pick<ImageProps, 'contentFit'> & {
  photo: PhotoKey;
  size: PhotoSize;
  alt: string;
  style: StyleProp<ViewStyle>;
  /** Shown until the photo is there. */
  fallback?: ReactNode;
};

export function StoredPhoto({
  photo,
  size,
  alt,
  contentFit,
  style,
  fallback,
}: Props) {
  const { data, status } = useLive(photoDoc(photo, size));
  const absent = status !== 'loading' && (
    <Icon name={status === 'offline' ? 'cloud-off' : 'hide-image'} />
  );
  return (
    <View style={[styles.frame, style]}>
      {data ? (
        <Image
          source={photoUri(data)}
          accessibilityLabel={alt}
          contentFit={contentFit}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? absent)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
});
