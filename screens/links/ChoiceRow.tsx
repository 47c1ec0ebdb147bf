import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { listRowStyle } from '@/components/List';
import { Touchable } from '@/components/Touchable';
import { CHOICE_PREFIX } from '@/lib/links/firstView';
import { colors, faded, radius } from '@/theme';

export type ChoiceProps = { chosenId?: string; onChoose(id: string): void };

/** Every control of a link's page takes these, so that a tap on the server's view of it is kept. */
export const choiceProps = (id: string, { onChoose }: ChoiceProps) => ({
  id: CHOICE_PREFIX + id,
  onPress: () => onChoose(id),
});

type Props = ChoiceProps & {
  id: string;
  label: string;
  startsTicked?: boolean;
  disabled: boolean;
  children: ReactNode;
};

export function ChoiceRow({
  id,
  label,
  startsTicked = false,
  disabled,
  children,
  ...choosing
}: Props) {
  const ticked = !disabled && startsTicked !== (choosing.chosenId === id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      aria-label={label}
      disabled={disabled}
      style={[listRowStyle, ticked && styles.tickedRow]}
      {...choiceProps(id, choosing)}
    >
      {children}
      {/* No icon, so that it shows before the icons arrive. */}
      {!disabled && (
        <View style={[styles.ring, ticked && styles.tickedRing]}>
          {ticked && <Icon name="check" size={18} color={colors.onAccent} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tickedRow: { backgroundColor: faded(colors.orange, 0.07) },
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  tickedRing: { borderColor: colors.orange, backgroundColor: colors.orange },
});
