import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Fills the room that the keyboard leaves. */
export function AboveKeyboard({ style, ...rest }: ViewProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The offline strip pushes everything down.
      keyboardVerticalOffset={useSafeAreaFrame().y}
      style={[styles.fill, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
