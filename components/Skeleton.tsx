import { Animated, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Card } from './Card';
import { useMotion } from './motion';

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const opacity = useMotion('pulse');
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.cards, { opacity }]}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.title]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  line: {
    height: 16,
    width: '85%',
    borderRadius: radius.badge,
    backgroundColor: colors.skeleton,
  },
  title: { height: 22, width: '55%' },
});
