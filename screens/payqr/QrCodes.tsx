import { Image } from 'expo-image';
import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAttempt } from '@/hooks/useAttempt';
import { formatPesos, type Centavos } from '@/lib/money';
import { photoUri, type Photo } from '@/lib/photos';
import { SAVED_TO, savePicture } from '@/services/files';
import { colors, radius } from '@/theme';
import { toastDone } from '@/utils/toasts';

type SaveCodeProps = {
  fileName: string;
  /** The picture, in base64. */
  draw(): Promise<string>;
  advice: string;
};

/** A phone cannot scan its own screen, but every wallet can read a saved picture. */
function SaveCode({ fileName, draw, advice }: SaveCodeProps) {
  const { run, busy, problem } = useAttempt();

  async function save() {
    await savePicture(fileName, await draw());
    toastDone(`Saved to your ${SAVED_TO}. Upload it in your wallet’s scanner.`);
  }

  return (
    <>
      <Button
        small
        kind="tinted"
        tone="sky"
        icon="download"
        label={`Save to ${SAVED_TO}`}
        busy={busy}
        onPress={() => run(save)}
      />
      {!!problem && <Banner tone="red" message={problem} />}
      <Text variant="secondary" color="muted" centered>
        Scan it, or save or screenshot it and upload it in your wallet. {advice}
      </Text>
    </>
  );
}

const WIDTH = 248;
const HEIGHT = WIDTH + 52;
// Scanners need four blank squares on each side.
const QUIET_ZONE = 24;
// A phone draws at its screen's density by itself.
const SAVED_SIZE =
  Platform.OS === 'web' ? { width: 4 * WIDTH, height: 4 * HEIGHT } : undefined;
const LONGEST_NAME = 24;

const CAPTION = {
  x: WIDTH / 2,
  textAnchor: 'middle',
  fontFamily: Platform.select({ web: 'system-ui, sans-serif' }),
  fill: colors.page,
} as const;

function shorten(name: string) {
  const letters = [...name];
  return letters.length > LONGEST_NAME
    ? `${letters.slice(0, LONGEST_NAME - 1).join('')}…`
    : name;
}

type AmountCodeProps = { payload: string; amount: Centavos; name: string };

/** The caption is part of the drawing, so that two saved codes can be told apart. */
export function AmountCode({ payload, amount, name }: AmountCodeProps) {
  const drawing = useRef<Svg>(null);
  const asPng = () =>
    new Promise<string>((resolve) =>
      drawing.current?.toDataURL(resolve, SAVED_SIZE),
    );
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`QR code that pays ${name} ${formatPesos(amount)}`}
        style={styles.frame}
      >
        <Svg ref={drawing} width={WIDTH} height={HEIGHT}>
          <Rect width={WIDTH} height={HEIGHT} fill={colors.text} />
          <QRCode
            value={payload}
            size={WIDTH}
            quietZone={QUIET_ZONE}
            color={colors.page}
            backgroundColor={colors.text}
          />
          <SvgText {...CAPTION} y={WIDTH + 14} fontSize={22} fontWeight="800">
            {formatPesos(amount)}
          </SvgText>
          <SvgText {...CAPTION} y={WIDTH + 35} fontSize={14}>
            {`to ${shorten(name)}`}
          </SvgText>
        </Svg>
      </View>
      <SaveCode
        fileName={`salusalo-pay-${amount}.png`}
        draw={asPng}
        advice="Check the name and amount there before you send."
      />
    </>
  );
}

type OriginalCodeProps = {
  picture: Photo | null;
  name: string;
  amount: Centavos;
};

/** The payee's picture as they uploaded it. */
export function OriginalCode({ picture, name, amount }: OriginalCodeProps) {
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
  frame: {
    alignSelf: 'center',
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  picture: { width: '100%', maxHeight: 440 },
});
