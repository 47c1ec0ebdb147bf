import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Column } from '@/components/Layout';
import { useMotion } from '@/components/motion';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/theme';
import type { ScanStep } from './useScan';

const STEPS = {
  shrinking: { label: 'Getting the photo ready', width: '20%' },
  reading: { label: 'Reading the receipt', width: '65%' },
} as const;
const SLOW_AFTER_MS = 12_000;

export function ScanProgress({ step }: { step: ScanStep }) {
  const { label, width } = STEPS[step];
  const opacity = useMotion('pulse');
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="xs" centered>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        style={styles.track}
      >
        <Animated.View style={[styles.fill, { width, opacity }]} />
      </View>
      <Text variant="strong" centered aria-live="polite">
        {label}…
      </Text>
      <Text variant="secondary" color="muted" centered>
        {slow
          ? 'Still working. A weak signal slows the upload.'
          : 'This usually takes a few seconds.'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 200,
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.input,
  },
  fill: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.orange,
  },
});
