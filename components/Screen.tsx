import { StackActions, useNavigation } from '@react-navigation/native';
import { use, useLayoutEffect, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, size, space } from '@/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Appear } from './Appear';
import { Header, type HeaderProps } from './Header';
import { InView } from './layers';
import { shieldThumb } from './TapShield';
import { useAvoidedByToasts } from './toastClearance';

type Props = Omit<HeaderProps, 'onBack'> & {
  children: ReactNode;
  /** A tab has no Back, and the tab bar clears the home bar for it. */
  tab?: boolean;
  /** Stays in view above the keyboard: the main action, or a running total. */
  footer?: ReactNode;
  /** The child is a list that scrolls by itself. */
  list?: boolean;
  scrollRef?: Ref<ScrollView>;
};

function Footer({ tab, children }: Pick<Props, 'tab' | 'children'>) {
  const onLayout = useAvoidedByToasts(tab ? size.tabBar : 0);
  return (
    <View style={styles.footer} onLayout={onLayout}>
      <View style={[styles.column, styles.footerContent]}>{children}</View>
    </View>
  );
}

export function Screen({
  children,
  tab,
  footer,
  list,
  scrollRef,
  ...header
}: Props) {
  const navigation = useNavigation();
  const inView = use(InView);
  useLayoutEffect(shieldThumb, [inView]);
  const goBack = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace('Tabs'));
  return (
    <SafeAreaView
      edges={tab ? ['top', 'left', 'right'] : undefined}
      style={styles.page}
    >
      <AboveKeyboard>
        <View style={[styles.column, styles.top]}>
          <Header {...header} onBack={tab ? undefined : goBack} />
        </View>
        {list ? (
          <View style={[styles.column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
          >
            <Appear style={[styles.column, styles.content]}>{children}</Appear>
          </ScrollView>
        )}
        {!!footer && <Footer tab={tab}>{footer}</Footer>}
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  top: { paddingVertical: space.sm },
  content: {
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.section,
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: space.sm, paddingVertical: space.md },
});
