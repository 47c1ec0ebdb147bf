import { Image, StyleSheet, View } from 'react-native';
import { colors } from '@/theme';

export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={require('@/assets/logo.png')}
      style={{ width: size, height: size }}
    />
  );
}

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
