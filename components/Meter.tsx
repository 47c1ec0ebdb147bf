import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';

type Props = { value: number; of: number; color?: string };

/** Decoration: give the figure in text nearby. */
export function Meter({ value, of, color = colors.mint }: Props) {
  const width = `${value && (100 * value) / of}%` as const;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.wash },
  bar: { height: 6, borderRadius: radius.round },
});
