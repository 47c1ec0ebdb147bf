import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, space, type Space } from '@/theme';

type Props = ViewProps & {
  gap?: Space | 'none';
  grow?: boolean;
  centered?: boolean;
};

const gapOf = (gap: Space | 'none') =>
  gap === 'none' ? null : { gap: space[gap] };

export function Column({ gap = 'md', grow, centered, style, ...rest }: Props) {
  return (
    <View
      style={[
        gapOf(gap),
        grow && styles.grow,
        centered && styles.centeredColumn,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({
  gap = 'sm',
  grow,
  centered,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        gapOf(gap),
        grow && styles.grow,
        centered && styles.centeredRow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centeredRow: { justifyContent: 'center' },
  centeredColumn: { alignItems: 'center' },
  divider: { height: 1, backgroundColor: colors.border },
});
