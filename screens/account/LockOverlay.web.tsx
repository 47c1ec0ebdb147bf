import { useEffect, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

// Sheets and toasts are outside the app's root element, and more can open at any time.
const HIDE_THE_REST =
  'body > :not(#lock-overlay) { display: none !important; }';

export function LockOverlay({ children }: { children: ReactNode }) {
  useEffect(() => {
    // A hidden sheet would still close on Escape.
    const holdEscape = (event: KeyboardEvent) =>
      event.key === 'Escape' && event.stopPropagation();
    window.addEventListener('keyup', holdEscape, true);
    return () => window.removeEventListener('keyup', holdEscape, true);
  }, []);
  return createPortal(
    <View id="lock-overlay" style={StyleSheet.absoluteFill}>
      <style>{HIDE_THE_REST}</style>
      {children}
    </View>,
    document.body,
  );
}
