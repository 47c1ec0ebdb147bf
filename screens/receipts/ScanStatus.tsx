import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatPesos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { colors, radius } from '@/theme';
import { startScan, useScan, type Scan } from './scan';
import { ScanProgress } from './ScanProgress';
import { useReceiptCamera } from './useReceiptCamera';

function Outcome({ step, summary, problem }: Scan) {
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
  const camera = useReceiptCamera(() => {});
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
  photo: {
    width: 60,
    height: 80,
    borderRadius: radius.input,
    backgroundColor: colors.skeleton,
  },
});
