import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space, tones } from '@/theme';
import type { Company } from '../../routes';
import type { CompanyChoice } from './useCompanies';

/** With more, the list folds once it is answered, or the diners would be out of sight below it. */
const MOST_LEFT_OPEN = 4;

type RowProps = { choice: CompanyChoice; chosen: boolean; onPress(): void };

function CompanyRow({ choice, chosen, onPress }: RowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={choice.title}
      style={[styles.company, chosen && styles.chosen]}
      onPress={onPress}
    >
      <Icon name={choice.icon} size={22} />
      <Column gap="none" grow>
        <Text variant="strong">{choice.title}</Text>
        <Text variant="pill" color="muted">
          {choice.hint}
        </Text>
      </Column>
      <Icon
        name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={24}
        color={chosen ? colors.orange : colors.inputEdge}
      />
    </Touchable>
  );
}

type Props = {
  choices: CompanyChoice[];
  company?: Company;
  onPick(company: Company): void;
};

export function CompanyPicker({ choices, company, onPick }: Props) {
  const [changing, setChanging] = useState(false);
  const chosen =
    company &&
    choices.find(
      ({ groupId, planId }) =>
        groupId === company.groupId && planId === company.planId,
    );
  const folded = chosen && !changing && choices.length > MOST_LEFT_OPEN;

  function pick(choice: Company) {
    setChanging(false);
    onPick(choice);
  }

  return (
    <>
      <Column gap="xs" role="radiogroup" aria-label="With whom?">
        {(folded ? [chosen] : choices).map((choice) => (
          <CompanyRow
            key={`${choice.groupId}/${choice.planId}`}
            choice={choice}
            chosen={choice === chosen}
            onPress={() => pick(choice)}
          />
        ))}
      </Column>
      {folded && (
        <Button
          kind="link"
          label="With someone else"
          onPress={() => setChanging(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  company: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: tones.orange.fill },
});
