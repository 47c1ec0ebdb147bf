import type { ReactNode } from 'react';
import { z } from 'zod/v3';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { displayNameField } from '@/lib/account/user';
import { hasOwnName } from '@/lib/guests/pass';
import type { OfferedSeat } from '@/lib/guests/seats';
import type { LinkPreview } from '@/lib/links/preview';
import { describeChoice } from '@/lib/links/wording';
import type { LinkJoin } from './useLinkJoin';

const nameForm = z.object({ name: displayNameField });

type Props = {
  preview: LinkPreview;
  choice: LinkJoin;
  /** Given, it is not asked for. */
  knownName?: string;
  /** What this device's guest was last called. */
  previousName?: string;
  onSignIn?(): void;
  /** The small print. */
  children?: ReactNode;
};

export function WhoSheet({
  preview,
  choice,
  knownName,
  previousName,
  onSignIn,
  children,
}: Props) {
  const { chosenId, onChoose, join, namesake, busy, problem } = choice;
  const { control, handleSubmit } = useCheckedForm(nameForm, {
    name: knownName ?? previousName ?? '',
  });
  const seats = preview.kind === 'bill' ? preview.freeSeats : [];
  const tapped = chosenId && describeChoice(preview, chosenId);
  const submit = (as?: { seatId?: string; isNew?: boolean }) =>
    handleSubmit(({ name }) => join({ name, ...as }))();
  // "Guest 2" is nobody's name, so that seat needs one typed.
  const take = ({ id: seatId, name }: OfferedSeat) =>
    knownName || !hasOwnName(name)
      ? submit({ seatId })
      : join({ name, seatId });
  const close = () => onChoose(null);
  const failure = !!problem && <Banner tone="red" message={problem} />;

  if (namesake)
    return (
      <Sheet
        title="Is that you?"
        onClose={close}
        footer={
          <>
            {failure}
            <Button
              label="Yes, that is me"
              busy={busy}
              onPress={() => submit({ seatId: namesake.id })}
            />
            <Button
              kind="quiet"
              label="No, I am someone else"
              disabled={busy}
              onPress={() => submit({ isNew: true })}
            />
          </>
        }
      >
        <Text>
          There is already a guest called {namesake.name} here. If that is you,
          you carry on with their answers and their share.
        </Text>
      </Sheet>
    );
  return (
    <Sheet
      title="Who are you?"
      onClose={close}
      footer={
        <>
          {failure}
          <Row>
            {onSignIn && (
              <Button
                kind="quiet"
                label="Sign in"
                disabled={busy}
                onPress={onSignIn}
              />
            )}
            <Button
              grow
              label={knownName ? 'None of these' : 'Continue'}
              busy={busy}
              onPress={submit}
            />
          </Row>
        </>
      }
    >
      {!!tapped && (
        <Banner tone="orange" icon="check-circle" message={tapped} />
      )}
      {seats.length > 0 && (
        <>
          <Text variant="label" color="muted">
            Are you one of these?
          </Text>
          <Row wrap>
            {seats.map(({ id, name }) => (
              <Chip
                key={id}
                icon="person"
                label={name}
                disabled={busy}
                onPress={() => take({ id, name })}
              />
            ))}
          </Row>
        </>
      )}
      {!knownName && (
        <FormField
          control={control}
          name="name"
          label="Your name"
          placeholder="What your friends call you"
          autoComplete="given-name"
          autoCapitalize="words"
          autoFocus={seats.length === 0}
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
      )}
      {children}
    </Sheet>
  );
}
