import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { formatManila, type Instant } from '@/lib/time';
import { colors, radius } from '@/theme';

/** A page of a desk calendar. Decoration: give the date in text nearby. */
export const DateLeaf = memo(function DateLeaf({ at }: { at: Instant }) {
  return (
    <View aria-hidden style={styles.leaf}>
      <Text variant="overline" color="orange" allowFontScaling={false}>
        {formatManila(at, 'MMM')}
      </Text>
      <Text variant="title" allowFontScaling={false}>
        {formatManila(at, 'd')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  leaf: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.input,
  },
});
