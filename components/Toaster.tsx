import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { colors, radius, shadows, size, space } from '@/theme';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useToastClearance } from './toastClearance';
import { TopLayer } from './TopLayer';

type Props = ToastConfigParams<{ onUndo?(): void }> & { stripe: string };

function ToastCard({
  text1,
  text2,
  props: { onUndo },
  isVisible,
  hide,
  stripe,
}: Props) {
  const marginBottom = useToastClearance();
  if (!isVisible) return null;
  return (
    <Row
      role="alert"
      style={[styles.toast, { borderLeftColor: stripe, marginBottom }]}
    >
      <Column gap="none" grow style={styles.words}>
        {!!text1 && <Text variant="label">{text1}</Text>}
        <Text variant="secondary">{text2}</Text>
      </Column>
      {onUndo && (
        <Button
          kind="link"
          label="Undo"
          onPress={() => {
            hide();
            onUndo();
          }}
        />
      )}
    </Row>
  );
}

const CONFIG: ToastConfig = {
  success: () => null,
  done: (params) => <ToastCard {...params} stripe={colors.mint} />,
  problem: (params) => <ToastCard {...params} stripe={colors.red} />,
  notice: (params) => <ToastCard {...params} stripe={colors.orange} />,
};

export function Toaster() {
  const insets = useSafeAreaInsets();
  return (
    <TopLayer>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={insets.bottom}
        swipeable={false}
      />
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  // Taps pass through, so that a toast never blocks what is under it.
  toast: {
    width: '90%',
    maxWidth: size.narrowColumn,
    paddingLeft: 14,
    paddingRight: space.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.inputEdge,
    backgroundColor: colors.input,
    boxShadow: shadows.toast,
    pointerEvents: 'box-none',
  },
  words: { paddingVertical: 14, pointerEvents: 'none' },
});
