import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

/** Rows straight on the page, for what should not compete with a screen's cards. */
export function PlainList({ children }: { children: ReactNode }) {
  return <View style={styles.list}>{children}</View>;
}

// A row's own padding stands in for the screen's gutter.
const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg, marginVertical: -space.xs },
});
