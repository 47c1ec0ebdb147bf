import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SIGN_IN, takesGuests } from '@/lib/links/choices';
import { SCROLLER_ID } from '@/lib/links/firstView';
import type { LinkPreview } from '@/lib/links/preview';
import { colors, size, space } from '@/theme';
import { choiceProps, type ChoiceProps } from './ChoiceRow';
import { LinkActions } from './LinkActions';
import { LinkContent } from './LinkContent';

// The page is drawn anew while a guest's app opens, and after a look at Sign-in.
const scrolledTo = new WeakMap<LinkPreview, number>();

type Props = ChoiceProps & {
  preview: LinkPreview;
  /** Takes the place of the buttons. */
  status?: ReactNode;
  /** Under the content, where it moves nothing by appearing. */
  children?: ReactNode;
};

/**
 * A link, for someone who is not signed in. The server draws it too, so it may
 * depend on nothing but its props: no device, clock or time zone.
 */
export function LinkPage({ status, children, ...link }: Props) {
  const { preview } = link;
  const scroller = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    const y = scrolledTo.get(preview);
    if (y) scroller.current?.scrollTo({ y, animated: false });
  }, [preview]);
  const who = takesGuests(preview)
    ? 'No account needed.'
    : 'It needs an account.';
  return (
    <View style={styles.page}>
      <Row spread style={[styles.column, styles.top]}>
        <Text role="heading" aria-level={1} variant="title" color="orange">
          Salusalo
        </Text>
        {!status && (
          <Button
            small
            kind="quiet"
            label="Sign in"
            {...choiceProps(SIGN_IN, link)}
          />
        )}
      </Row>
      <ScrollView
        ref={scroller}
        id={SCROLLER_ID}
        tabIndex={0}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          scrolledTo.set(preview, nativeEvent.contentOffset.y)
        }
      >
        <View style={[styles.column, styles.content]}>
          <LinkContent {...link} />
          {children}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <View style={[styles.column, styles.actions]}>
          {status ?? <LinkActions who={who} {...link} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  top: { minHeight: size.target + space.lg },
  content: { gap: space.md, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  actions: { gap: space.sm, paddingVertical: space.md },
});
