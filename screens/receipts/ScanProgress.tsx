import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Column } from '@/components/Layout';
import { useMotion } from '@/components/motion';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/theme';
import type { Scan } from './scan';

const SHRINKING = { label: 'Getting the photo ready', width: '20%' } as const;
const READING = { label: 'Reading the receipt', width: '65%' } as const;
const SLOW_AFTER_MS = 12_000;

type Props = Pick<Scan, 'step'> & { centered?: boolean };

export function ScanProgress({ step, centered = true }: Props) {
  const { label, width } = step === 'shrinking' ? SHRINKING : READING;
  const opacity = useMotion('pulse');
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="xs" centered={centered}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        style={styles.track}
      >
        <Animated.View style={[styles.fill, { width, opacity }]} />
      </View>
      <Text variant="strong" centered={centered} aria-live="polite">
        {`${label}…`}
      </Text>
      <Text variant="secondary" color="muted" centered={centered}>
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
    maxWidth: '100%',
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
