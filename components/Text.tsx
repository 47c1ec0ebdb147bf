import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, textStyles, type ColorName, type TextVariant } from '@/theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Takes the spare width of a row. */
  grow?: boolean;
  /** Digits of equal width, for amounts in a column. */
  figures?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  grow,
  figures,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color] },
        centered && styles.centered,
        grow && styles.grow,
        figures && styles.figures,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
