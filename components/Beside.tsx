import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

type Props = { children: ReactNode; trailing: ReactNode; grow?: boolean };

/** Words, with an amount or a pill at their side. With large text that drops below them. */
export function Beside({ children, trailing, grow }: Props) {
  return (
    <View style={[styles.row, grow && styles.grow]}>
      <View style={styles.words}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  grow: { flex: 1 },
  words: { flexGrow: 1, flexBasis: '54%' },
});
