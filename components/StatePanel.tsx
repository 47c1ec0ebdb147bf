import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
};

/** Empty, failed and offline states: what happened, and the buttons for what to do next. */
export function StatePanel({ icon, title, message, children }: Props) {
  return (
    <Column centered gap="sm" style={styles.panel}>
      <Icon name={icon} size={48} color={colors.inputEdge} />
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      <Text variant="secondary" color="muted" centered style={styles.message}>
        {message}
      </Text>
      {!!children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.xxl,
    paddingVertical: space.section,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  message: { maxWidth: 320 },
  actions: { marginTop: space.md, width: '100%', maxWidth: 280 },
});
