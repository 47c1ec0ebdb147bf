import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

type Props = {
  /** What is counted, as in "More guests". */
  label: string;
  /** Null shows a dash, and steps as zero does. */
  value: number | null;
  min?: number;
  max: number;
  onChange(value: number): void;
};

export function Stepper({ label, value, min = 0, max, onChange }: Props) {
  const count = value ?? 0;
  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        filled
        label={`Fewer ${label}`}
        disabled={count <= min}
        onPress={() => onChange(count - 1)}
      />
      <Text
        variant="heading"
        centered
        figures
        aria-live="polite"
        style={styles.count}
      >
        {value ?? '–'}
      </Text>
      <IconButton
        icon="add"
        filled
        label={`More ${label}`}
        disabled={count >= max}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: space.section } });
