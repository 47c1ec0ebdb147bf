import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useMotion } from '@/components/Appear';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatPesos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { colors, radius, space } from '@/theme';
import { startScan, useScan, type ScanState } from './scan';
import { useReceiptCamera } from './useReceiptCamera';

const SHRINKING = { label: 'Getting the photo ready', width: '20%' } as const;
const READING = { label: 'Reading the receipt', width: '65%' } as const;
const SLOW_AFTER_MS = 12_000;

type ScanProgressProps = Pick<ScanState, 'step'> & { centered?: boolean };

export function ScanProgress({ step, centered = true }: ScanProgressProps) {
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

function Outcome({ step, summary, problem }: ScanState) {
  if (problem) return <Text role="alert">{problem}</Text>;
  if (!summary) return <ScanProgress step={step} centered={false} />;
  const { shop, lineCount, total } = summary;
  const lines = countOf(lineCount, 'line');
  return (
    <>
      <Text variant="strong">{shop ?? 'Receipt read'}</Text>
      <Text variant="secondary" color="muted" aria-live="polite">
        {total ? `${lines} · ${formatPesos(total)}` : lines}
      </Text>
    </>
  );
}

/** How the reading is getting on, for a screen that asks something else meanwhile. */
export function ScanStatus() {
  const scan = useScan();
  const camera = useReceiptCamera();
  if (!scan) return null;
  return (
    <Card>
      <Row gap="md">
        <Image
          source={scan.photos[0]?.uri}
          accessibilityLabel="Photo of the receipt"
          cachePolicy="none"
          style={styles.photo}
        />
        <Column gap="xs" grow>
          <Outcome {...scan} />
        </Column>
      </Row>
      {scan.mayRetry ? (
        <Button
          kind="tinted"
          label="Try again"
          onPress={() => startScan(scan.photos, scan.requestId)}
        />
      ) : (
        scan.problem && (
          <Button
            kind="tinted"
            icon="photo-camera"
            label="Retake"
            onPress={camera.choose}
          />
        )
      )}
      {camera.sheet}
    </Card>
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
  photo: {
    width: 60,
    height: 80,
    borderRadius: radius.input,
    backgroundColor: colors.skeleton,
  },
});
