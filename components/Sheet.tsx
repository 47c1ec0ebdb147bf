import { useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, size, space } from '@/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { noteTap, shieldThumb } from './TapShield';
import { Text } from './Text';
import { useAvoidedByToasts } from './toastClearance';

type Props = {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
};

/**
 * Open for as long as it is rendered. On a phone its children are drawn at the
 * root, so they see the app's contexts but not a screen's own.
 */
export function Sheet({ title, onClose, children, footer }: Props) {
  const insets = useSafeAreaInsets();
  const onLayout = useAvoidedByToasts();
  const onFooterLayout = useAvoidedByToasts();
  useLayoutEffect(() => {
    shieldThumb();
    return shieldThumb;
  }, [title]);
  return (
    <Overlay label={title} onClose={onClose}>
      <AboveKeyboard
        style={[styles.stage, { paddingTop: insets.top + space.page }]}
      >
        <View
          aria-hidden
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            noteTap(event);
            onClose();
          }}
        />
        <Appear
          rise={space.section}
          onLayout={onLayout}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <Row style={styles.top}>
            <Text role="heading" aria-level={2} variant="heading" grow>
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close"
              color={colors.muted}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {!!footer && (
            <Column gap="sm" style={styles.footer} onLayout={onFooterLayout}>
              {footer}
            </Column>
          )}
        </Appear>
      </AboveKeyboard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.sheet,
  },
  top: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
