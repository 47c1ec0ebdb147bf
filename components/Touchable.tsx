import { useLayoutEffect, useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { opacity, size } from '@/theme';
import { noteTap, shieldIfMoved, shieldIfUnderThumb } from './TapShield';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a thumb-sized target that shows a press. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...rest
}: TouchableProps) {
  const view = useRef<View>(null);
  // A button with a new name does something else. A checkbox's name may only be counting.
  const action = role === 'button' && rest['aria-label'];
  useLayoutEffect(() => shieldIfUnderThumb(view.current), [action]);
  useLayoutEffect(shieldIfMoved);
  return (
    <Pressable
      ref={view}
      role={role}
      onPress={(event) => {
        noteTap(event, view.current);
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
});
