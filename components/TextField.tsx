import {
  startTransition,
  useOptimistic,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, size, space, textStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** The label is left to screen readers, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  problem?: string | null;
  icon?: IconName;
  /** Buttons inside the box, after the text. */
  trailing?: ReactNode;
  grow?: boolean;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hideLabel,
  hint,
  problem,
  icon,
  trailing,
  grow,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  // In a phone's sheet `value` arrives a render late, and being handed the old
  // text meanwhile would move the caret.
  const [shown, showAtOnce] = useOptimistic(value);
  return (
    <View style={[styles.field, grow && styles.grow]}>
      {!hideLabel && (
        <Text variant="label" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!problem && styles.wrong,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.orange}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          // iOS keeps a long note above the keyboard only if it grows instead of scrolling.
          scrollEnabled={false}
          value={shown}
          onChangeText={(text) => {
            onChangeText?.(text);
            startTransition(() => showAtOnce(text));
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, style]}
          {...rest}
        />
        {trailing}
      </View>
      {problem ? (
        <Text role="alert" variant="secondary" color="red">
          {problem}
        </Text>
      ) : (
        !!hint && (
          <Text variant="secondary" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  grow: { flex: 1, minWidth: 0 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputEdge,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.orange },
  wrong: { borderColor: colors.red },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2,
    padding: space.md,
    color: colors.text,
    fontSize: textStyles.body.fontSize,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
