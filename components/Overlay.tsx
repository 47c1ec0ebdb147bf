import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export type OverlayProps = {
  label: string;
  onClose(): void;
  children: ReactNode;
};

// Not a Modal: iOS cannot stack those, and they would show above toasts and the lock.
export function Overlay({ onClose, children }: OverlayProps) {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
