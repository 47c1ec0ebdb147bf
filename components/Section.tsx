import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = { title: string; action?: ReactNode; children?: ReactNode };

export function Section({ title, action, children }: Props) {
  return (
    <Column style={styles.section}>
      <Row spread>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });
