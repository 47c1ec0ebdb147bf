import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/Layout';
import type { PickedPhoto } from '@/services/photoPicker';
import { colors, radius } from '@/theme';

export function PickedPhotos({ photos }: { photos: PickedPhoto[] }) {
  return (
    <Row centered gap="md">
      {photos.map(({ uri }, index) => (
        <Image
          key={uri}
          source={uri}
          accessibilityLabel={`Photo ${index + 1} of the receipt`}
          cachePolicy="none"
          style={styles.photo}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: 120,
    height: 160,
    borderRadius: radius.input,
    backgroundColor: colors.skeleton,
  },
});
