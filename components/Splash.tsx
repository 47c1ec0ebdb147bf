import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import { Logo } from './Logo';

export function Splash() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Salusalo"
      style={styles.page}
    >
      <Logo />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
});
