import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LIMITS } from '@/lib/limits';
import type { PhotoKey } from '@/lib/photos';
import { colors, radius, space } from '@/theme';
import { StoredPhoto } from '../photos/StoredPhoto';
import type { usePhotoUploads } from './usePhotoUploads';

type Props = {
  photos: PhotoKey[];
  uploads: ReturnType<typeof usePhotoUploads>;
  onRemove(index: number): void;
};

export function PhotosField({ photos, uploads, onRemove }: Props) {
  const room = LIMITS.photosPerReview - photos.length - uploads.waiting;
  return (
    <>
      <Text variant="label" color="muted">
        Photos ({photos.length} of {LIMITS.photosPerReview})
      </Text>
      <Row wrap>
        {photos.map((photo, index) => (
          <View key={photo.photoId} style={styles.tile}>
            <StoredPhoto
              photo={photo}
              size="thumb"
              alt={`Your photo ${index + 1}`}
              style={StyleSheet.absoluteFill}
            />
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              style={styles.remove}
              onPress={() => onRemove(index)}
            >
              <View style={styles.cross}>
                <Icon name="close" size={18} color={colors.text} />
              </View>
            </Touchable>
          </View>
        ))}
        {Array.from({ length: uploads.waiting }, (_, index) => (
          <View key={index} style={styles.tile}>
            <ActivityIndicator
              aria-label="Sending a photo"
              color={colors.muted}
            />
          </View>
        ))}
        {room > 0 && (
          <Touchable
            aria-label="Add photos"
            style={[styles.tile, styles.add]}
            onPress={() => uploads.choose(room)}
          >
            <Icon name="add-a-photo" size={26} />
            <Text variant="caption" color="muted" centered>
              Add photos
            </Text>
          </Touchable>
        )}
      </Row>
      {!!uploads.problem && <Banner tone="red" message={uploads.problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '31.4%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputEdge },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  cross: {
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.frost,
  },
});
