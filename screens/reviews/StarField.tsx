import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { countOf } from '@/lib/text';
import { colors } from '@/theme';
import { haptics } from '@/utils/haptics';

const VERDICTS = ['Poor', 'So-so', 'Good', 'Very good', 'Excellent'];

type Props = {
  label: string;
  /** Zero until chosen. */
  value: number;
  onChange(stars: number): void;
  problem?: string;
};

export function StarField({ label, value, onChange, problem }: Props) {
  return (
    <Column gap="none">
      <Row spread>
        <Text variant="strong">{label}</Text>
        <Text variant="secondary" color="muted">
          {VERDICTS[value - 1]}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={label} gap="none">
        {VERDICTS.map((_, index) => index + 1).map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            aria-label={countOf(stars, 'star')}
            style={styles.star}
            onPress={() => {
              haptics.tap();
              onChange(stars);
            }}
          >
            <Icon
              size={36}
              name={stars <= value ? 'star' : 'star-border'}
              color={stars <= value ? colors.star : colors.muted}
            />
          </Touchable>
        ))}
      </Row>
      {!!problem && (
        <Text role="alert" variant="secondary" color="red">
          {problem}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ star: { flex: 1, alignItems: 'center' } });
