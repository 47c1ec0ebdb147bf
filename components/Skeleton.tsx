import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { useMotion } from './Appear';
import { Card } from './Card';
import { Text } from './Text';

// A phone can be connected to a network that carries nothing.
const SLOW_MS = 8000;

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const opacity = useMotion('pulse');
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {slow && (
        <Text role="status" variant="secondary" color="muted" centered>
          Still loading. Your signal may be weak.
        </Text>
      )}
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
    </>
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
