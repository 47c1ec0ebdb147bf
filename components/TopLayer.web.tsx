import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

/** Draws above sheets, which on the web are outside the app's root element. */
export function TopLayer({ children }: { children: ReactNode }) {
  return createPortal(
    <View style={styles.layer}>{children}</View>,
    document.body,
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    zIndex: 10_000,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
