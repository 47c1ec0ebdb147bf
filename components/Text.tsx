import { Children, isValidElement, type ReactNode } from 'react';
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

/**
 * A browser that translates the page swaps its text nodes, and React goes on changing
 * the old ones, unless the text is all that its element holds.
 */
function wholeRuns(children: ReactNode): ReactNode {
  if (!Array.isArray(children)) return children;
  const parts = Children.toArray(children);
  if (!parts.some(isValidElement)) return parts.join('');
  return parts.map((part, index) =>
    isValidElement(part) ? part : <NativeText key={index}>{part}</NativeText>,
  );
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  grow,
  figures,
  style,
  children,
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
    >
      {wholeRuns(children)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
