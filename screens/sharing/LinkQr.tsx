import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radius, space } from '@/theme';

type Props = { link: string; label: string; size: number };

export function LinkQr({ link, label, size }: Props) {
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <QRCode value={link} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.paper,
  },
});
