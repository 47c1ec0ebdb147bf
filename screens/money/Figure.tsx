import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatPesos, type Centavos } from '@/lib/money';
import { space, tones, type Tone } from '@/theme';

type Props = { amount?: Centavos; caption?: string; tone?: Tone };

/** The end of a row that opens: its amount, over a word for which way it goes. */
export function Figure({ amount, caption, tone }: Props) {
  const ink = tone && { color: tones[tone].solid };
  return (
    <Row gap="none" style={styles.row}>
      <View style={styles.words}>
        {amount !== undefined && (
          <Text variant="strong" figures style={ink}>
            {formatPesos(amount)}
          </Text>
        )}
        {!!caption && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.sm },
  words: { alignItems: 'flex-end' },
});
