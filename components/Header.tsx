import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

// It never scrolls away, so large text would leave little room under it.
const MOST_SCALE = 1.3;

export type HeaderProps = {
  title: string;
  subtitle?: string;
  onBack?(): void;
  actions?: ReactNode;
};

export function Header({ title, subtitle, onBack, actions }: HeaderProps) {
  return (
    <Row gap="xs" style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <Column gap="none" grow style={!onBack && styles.inset}>
        <Text
          role="heading"
          aria-level={1}
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="pill"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 62,
    paddingHorizontal: 6,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.frost,
  },
  inset: { paddingLeft: space.md },
});
