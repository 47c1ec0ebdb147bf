import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { useMotion } from '@/components/motion';
import { Text } from '@/components/Text';
import { colors, radius } from '@/theme';
import type { ScanStep } from './useScan';

const STEPS: Record<ScanStep, string> = {
  shrinking: 'Getting the photo ready',
  reading: 'Reading the receipt',
};
const SLOW_AFTER_MS = 12_000;

export function ScanProgress({ step }: { step: ScanStep }) {
  const pulse = useMotion('pulse');
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  const steps = Object.keys(STEPS);
  const reached = steps.indexOf(step);

  return (
    <Column gap="sm">
      <Row
        accessible
        role="progressbar"
        aria-label={STEPS[step]}
        gap="xs"
        style={styles.track}
      >
        {steps.map((name, index) => (
          <Animated.View
            key={name}
            style={[
              styles.segment,
              index <= reached && styles.reached,
              { opacity: index === reached ? pulse : 1 },
            ]}
          />
        ))}
      </Row>
      <Text variant="strong" centered aria-live="polite">
        {STEPS[step]}…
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
  track: { alignSelf: 'center', width: 200, height: 20 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.input,
  },
  reached: { backgroundColor: colors.orange },
});
