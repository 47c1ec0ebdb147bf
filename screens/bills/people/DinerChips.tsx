import type { ReactNode } from 'react';
import type { Person } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';

type Props = {
  label: string;
  people: Person[];
  isChosen(id: string): boolean;
  onChange(id: string, on: boolean): unknown;
  action?: ReactNode;
  /** Further chips, after the people's. */
  children?: ReactNode;
};

export function DinerChips({
  label,
  people,
  isChosen,
  onChange,
  action,
  children,
}: Props) {
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Row spread>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {action}
      </Row>
      <Row wrap>
        {people.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            // As wide as the tick, so that no chip moves when one is tapped.
            icon="radio-button-unchecked"
            selected={isChosen(id)}
            onPress={() => onChange(id, !isChosen(id))}
          />
        ))}
        {children}
      </Row>
    </Column>
  );
}
