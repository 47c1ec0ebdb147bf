import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { styleSchema, type Bill } from '@/lib/bills/bill';
import { STYLE_WORDS } from '@/lib/bills/wording';
import { colors, opacity, radius, space } from '@/theme';

type Props = {
  /** The one that leads. */
  usual: Bill['style'];
  busyWith: Bill['style'] | null;
  disabled: boolean;
  onChoose(style: Bill['style']): unknown;
};

/** Either starts the claiming, so that the question which most changes the shares costs no tap. */
export function StyleButtons({ usual, busyWith, disabled, onChoose }: Props) {
  return (
    <>
      <Text variant="label" color="muted">
        How did you eat?
      </Text>
      <Row>
        {styleSchema.options.map((style) => {
          const { label, hint } = STYLE_WORDS[style];
          const ink = style === usual ? 'onAccent' : 'text';
          return (
            <Touchable
              key={style}
              aria-label={label}
              accessibilityHint={hint}
              aria-busy={style === busyWith}
              disabled={disabled || !!busyWith}
              style={[
                styles.button,
                style === usual && styles.usual,
                disabled && styles.disabled,
              ]}
              onPress={() => onChoose(style)}
            >
              <Text variant="strong" color={ink} centered>
                {label}
              </Text>
              {style === busyWith ? (
                <ActivityIndicator aria-hidden size={16} color={colors[ink]} />
              ) : (
                <Text variant="caption" color={ink} centered>
                  {hint}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.input,
  },
  usual: { backgroundColor: colors.orange },
  disabled: { opacity: opacity.disabled },
});
