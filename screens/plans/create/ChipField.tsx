import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

type Props = {
  title: string;
  hint: string;
  problem?: string;
  children: ReactNode;
};

export function ChipField({ title, hint, problem, children }: Props) {
  return (
    <Card tone={problem ? 'red' : undefined}>
      <Row spread>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </Row>
      <Row wrap>{children}</Row>
      {!!problem && (
        <Text role="alert" variant="secondary" color="red">
          {problem}
        </Text>
      )}
    </Card>
  );
}
