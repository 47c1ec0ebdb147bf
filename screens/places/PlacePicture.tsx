import { StyleSheet, View } from 'react-native';
import type { PhotoSize } from '@/lib/photos';
import type { Cuisine } from '@/lib/places/cuisines';
import type { ReviewSummary } from '@/lib/reviews/summary';
import { radius } from '@/theme';
import { StoredPhoto } from '../photos/StoredPhoto';
import { useBlocks } from '../reviews/useBlocks';
import { CuisineArtwork } from './artwork/CuisineArtwork';

const ARTWORK_SIZES = { thumb: 48, full: 144 };

type Props = {
  placeId: string;
  cover: ReviewSummary['cover'];
  cuisines: Cuisine[];
  size: PhotoSize;
};

/** A diner's photo, or else, in a list, our drawing of the cuisine. */
export function PlacePicture({ placeId, cover, cuisines, size }: Props) {
  const { blockedIds } = useBlocks();
  const artwork = (
    <CuisineArtwork
      placeId={placeId}
      cuisine={cuisines[0]}
      size={ARTWORK_SIZES[size]}
    />
  );
  return cover && !blockedIds.includes(cover.authorId) ? (
    <StoredPhoto
      photo={cover}
      size={size}
      alt="A diner’s photo"
      fallback={artwork}
      style={styles[size]}
    />
  ) : (
    size === 'thumb' && <View style={styles.thumb}>{artwork}</View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: 56,
    height: 56,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  full: { aspectRatio: 16 / 9, borderRadius: radius.card, overflow: 'hidden' },
});
