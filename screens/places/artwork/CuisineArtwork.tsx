import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Cuisine } from '@/lib/places/cuisines';
import { grounds, inks, type Ground } from '@/theme/artwork';
import { DRAWINGS, type Stroke } from './drawings';

type Scene = [keyof typeof DRAWINGS, Ground];

const SCENES: Record<Cuisine, Scene> = {
  filipino: ['bananaLeaf', 'ember'],
  japanese: ['sushi', 'indigo'],
  korean: ['riceBowl', 'wine'],
  chinese: ['dumplings', 'wine'],
  italian: ['pizza', 'forest'],
  american: ['burger', 'indigo'],
  cafe: ['cup', 'forest'],
  seafood: ['fish', 'lagoon'],
  steakhouse: ['steak', 'wine'],
  spanish: ['paella', 'ember'],
  thai: ['curry', 'plum'],
  vietnamese: ['noodles', 'forest'],
  indian: ['curry', 'wine'],
  mexican: ['taco', 'lagoon'],
  french: ['wineAndCheese', 'indigo'],
  'middle-eastern': ['skewers', 'plum'],
  mediterranean: ['skewers', 'lagoon'],
  pizza: ['pizza', 'wine'],
  burger: ['burger', 'lagoon'],
  chicken: ['drumstick', 'wine'],
  barbecue: ['skewers', 'slate'],
  dessert: ['iceCream', 'plum'],
  taiwanese: ['dumplings', 'lagoon'],
  singaporean: ['noodles', 'plum'],
  malaysian: ['curry', 'lagoon'],
  indonesian: ['skewers', 'forest'],
  greek: ['skewers', 'indigo'],
  'latin-american': ['steak', 'forest'],
  asian: ['noodles', 'lagoon'],
  european: ['wineAndCheese', 'plum'],
  contemporary: ['cloche', 'plum'],
  international: ['plate', 'slate'],
};

type Props = { cuisine: Cuisine | undefined; size: number };

/** Fills its parent. */
export const CuisineArtwork = memo(function CuisineArtwork({
  cuisine = 'international',
  size,
}: Props) {
  const [drawing, ground] = SCENES[cuisine];
  const strokes: Stroke[] = DRAWINGS[drawing];
  return (
    <LinearGradient aria-hidden colors={grounds[ground]} style={styles.ground}>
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
