import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { dinersOf } from '@/lib/bills/seats';
import { addMembers } from '@/lib/bills/start';
import { shortName } from '@/lib/bills/wording';
import { countOf } from '@/lib/text';
import { candidatesFor, type EditableBill } from '../editableBill';
import { Face, FaceGrid } from '../Face';

/** Who was there: a tap on a face puts them on the bill, or takes them off. */
export function DinerPicker({ editable }: { editable: EditableBill }) {
  const { bill, change } = editable;
  const people = candidatesFor(editable);
  const dining = new Set(dinersOf(bill).map(({ id }) => id));
  const absentIds = people.map(({ id }) => id).filter((id) => !dining.has(id));
  const label = countOf(dining.size, 'diner');
  const toggle = (id: string) =>
    change(
      dining.has(id)
        ? { kind: 'removeDiner', dinerId: id }
        : { kind: 'addMember', uid: id },
    );

  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Row spread>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {people.length > 2 &&
          (absentIds.length > 0 ? (
            <Button
              kind="link"
              label="Select all"
              onPress={() => change(...addMembers(absentIds))}
            />
          ) : (
            <Button
              kind="link"
              label="Clear all"
              onPress={() => change({ kind: 'clearDiners' })}
            />
          ))}
      </Row>
      <FaceGrid>
        {people.map(({ id, name }) => (
          <Face
            key={id}
            id={id}
            name={name}
            role="checkbox"
            caption={shortName(name, people)}
            chosen={dining.has(id)}
            onPress={toggle}
          />
        ))}
      </FaceGrid>
    </Column>
  );
}
