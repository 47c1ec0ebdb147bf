import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sum } from '@/lib/money';
import type { Cuisine } from '@/lib/places/cuisines';
import { grounds, inks } from '@/theme/artwork';
import { DRAWINGS, type Stroke } from './drawings';

const SUBJECTS: Record<Cuisine, keyof typeof DRAWINGS> = {
  filipino: 'bananaLeaf',
  japanese: 'sushi',
  korean: 'riceBowl',
  chinese: 'dumplings',
  italian: 'pizza',
  american: 'burger',
  cafe: 'cup',
  seafood: 'fish',
  steakhouse: 'steak',
  spanish: 'paella',
  thai: 'curry',
  vietnamese: 'noodles',
  indian: 'curry',
  mexican: 'taco',
  french: 'wineAndCheese',
  'middle-eastern': 'skewers',
  mediterranean: 'skewers',
  pizza: 'pizza',
  burger: 'burger',
  chicken: 'drumstick',
  barbecue: 'skewers',
  dessert: 'iceCream',
  taiwanese: 'dumplings',
  singaporean: 'noodles',
  malaysian: 'curry',
  indonesian: 'skewers',
  greek: 'skewers',
  'latin-american': 'steak',
  asian: 'noodles',
  european: 'wineAndCheese',
  contemporary: 'cloche',
  international: 'plate',
};

/** Each place keeps one colour, so that a list of one cuisine does not all look alike. */
const groundOf = (placeId: string) =>
  grounds[
    sum([...placeId].map((letter) => letter.charCodeAt(0))) % grounds.length
  ] ?? grounds[0];

type Props = { placeId: string; cuisine: Cuisine | undefined; size: number };

/** Fills its parent. */
export const CuisineArtwork = memo(function CuisineArtwork({
  placeId,
  cuisine = 'international',
  size,
}: Props) {
  const strokes: Stroke[] = DRAWINGS[SUBJECTS[cuisine]];
  return (
    <LinearGradient
      aria-hidden
      colors={groundOf(placeId)}
      style={styles.ground}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {strokes.map(([ink, path, width], index) => (
          <Path
            key={index}
            d={path}
            fill={width ? 'none' : inks[ink]}
            stroke={width ? inks[ink] : 'none'}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
