import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Rect, Text } from 'react-native-svg';
import { formatPesos, type Centavos } from '@/lib/money';
import { colors, radius } from '@/theme';
import { SaveCode } from './SaveCode';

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

type Props = { payload: string; amount: Centavos; name: string };

/** The caption is part of the drawing, so that two saved codes can be told apart. */
export function AmountCode({ payload, amount, name }: Props) {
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
          <Text {...CAPTION} y={WIDTH + 14} fontSize={22} fontWeight="800">
            {formatPesos(amount)}
          </Text>
          <Text {...CAPTION} y={WIDTH + 35} fontSize={14}>
            {`to ${shorten(name)}`}
          </Text>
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

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: radius.input,
    overflow: 'hidden',
  },
});
