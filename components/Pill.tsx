import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; icon?: IconName; tone?: Tone; iconTone?: Tone };

/** A fact or a status. For something to tap, use Chip. */
export function Pill({
  label,
  icon,
  tone = 'neutral',
  iconTone = tone,
}: Props) {
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: tones[tone].fill, borderColor: tones[tone].edge },
      ]}
    >
      {icon && <Icon name={icon} size={14} color={tones[iconTone].solid} />}
      <Text variant="pill" style={{ color: tones[tone].label }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
  },
});
