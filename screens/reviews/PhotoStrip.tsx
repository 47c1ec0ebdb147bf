import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import type { PhotoKey } from '@/lib/photos';
import { radius, space } from '@/theme';
import { StoredPhoto } from '../photos/StoredPhoto';

type Props = { photos: PhotoKey[]; side: number };

/** A sideways row of thumbnails, each of which opens large. */
export function PhotoStrip({ photos, side }: Props) {
  const [openIndex, setOpenIndex] = useState(-1);
  const opened = photos[openIndex];
  const nameOf = (index: number) => `Photo ${index + 1} of ${photos.length}`;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.photoId}
            aria-label={nameOf(index)}
            onPress={() => setOpenIndex(index)}
          >
            <StoredPhoto
              photo={photo}
              size="thumb"
              alt="A diner’s photo"
              style={[styles.rounded, { width: side, height: side }]}
            />
          </Touchable>
        ))}
      </ScrollView>
      {opened && (
        <Sheet title={nameOf(openIndex)} onClose={() => setOpenIndex(-1)}>
          <StoredPhoto
            photo={opened}
            size="full"
            alt="A diner’s photo"
            contentFit="contain"
            style={[styles.rounded, styles.large]}
          />
          {photos.length > 1 && (
            <Row spread>
              <IconButton
                filled
                icon="chevron-left"
                label="Previous photo"
                disabled={openIndex === 0}
                onPress={() => setOpenIndex(openIndex - 1)}
              />
              <IconButton
                filled
                icon="chevron-right"
                label="Next photo"
                disabled={openIndex === photos.length - 1}
                onPress={() => setOpenIndex(openIndex + 1)}
              />
            </Row>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  rounded: { borderRadius: radius.input },
  large: { width: '100%', aspectRatio: 0.85 },
});
