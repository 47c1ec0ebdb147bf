import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  onPress?(): void;
  /** Colours the rim: amber while waiting, mint when settled. */
  tone?: Tone;
  /** No padding, for rows or a photo that run edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ onPress, tone, flush, style, ...rest }: Props) {
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    tone && { borderColor: tones[tone].edge },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
});
