import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { colors, radius, space, tones } from '@/theme';

export function Emblem({ icon }: { icon: IconName }) {
  return (
    <View style={styles.emblem}>
      <Icon name={icon} size={24} color={colors.orange} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    padding: space.sm,
    borderRadius: radius.input,
    backgroundColor: tones.orange.fill,
  },
});
