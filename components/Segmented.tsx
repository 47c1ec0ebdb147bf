import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { haptics } from '@/utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  choices: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value | null | undefined;
  onChange(value: Value): void;
};

/** One choice among a few, all in view. */
export function Segmented<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const tone = tones[choice.tone ?? 'orange'];
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            aria-label={choice.label}
            onPress={() => {
              haptics.tap();
              onChange(choice.value);
            }}
            style={[
              styles.segment,
              chosen && { backgroundColor: tone.fill, borderColor: tone.solid },
            ]}
          >
            <Text
              variant="label"
              centered
              style={{ color: chosen ? tone.label : colors.muted }}
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  segment: {
    flex: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.input - 1,
    borderWidth: 1,
    borderColor: colors.clear,
  },
});
