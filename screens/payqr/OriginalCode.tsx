import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { formatPesos, type Centavos } from '@/lib/money';
import { photoUri, type Photo } from '@/lib/photos';
import { SaveCode } from './SaveCode';

type Props = { picture: Photo | null; name: string; amount: Centavos };

/** The payee's picture as they uploaded it. */
export function OriginalCode({ picture, name, amount }: Props) {
  if (!picture)
    return <Text color="muted">{name} has removed their QR code.</Text>;
  return (
    <>
      <Image
        source={photoUri(picture)}
        accessibilityLabel={`${name}’s own QR code`}
        contentFit="contain"
        cachePolicy="none"
        style={[
          styles.picture,
          { aspectRatio: picture.width / picture.height },
        ]}
      />
      <SaveCode
        fileName="salusalo-pay.jpeg"
        draw={async () => picture.jpeg}
        advice={`Then enter ${formatPesos(amount)}.`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxHeight: 440 },
});
