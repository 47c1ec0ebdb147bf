import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { ENTER, rsvpChoices, voteChoices } from '@/lib/links/choices';
import type { LinkPreview } from '@/lib/links/preview';
import { describeReach } from '@/lib/links/wording';
import { RSVP_ANSWERS } from '@/lib/outings/outing';
import { choiceProps, type ChoiceProps } from './ChoiceRow';

type Props = ChoiceProps & { preview: LinkPreview; busy?: boolean };

/** Quiet where the page's rows are the way in. */
function joinButtonOf(preview: LinkPreview) {
  if (preview.kind === 'group')
    return preview.plan?.takesVotes && voteChoices(preview.plan).length > 0
      ? ({ kind: 'link', label: 'Join without voting' } as const)
      : { label: 'Join group' };
  if (!preview.takesDiners) return { label: 'See my share' };
  return preview.lines.some(({ forAll }) => !forAll)
    ? ({ kind: 'link', label: 'Join without claiming' } as const)
    : { label: 'Join this bill' };
}

function Buttons({ preview, busy, ...choosing }: Props) {
  const isBusy = (id: string) => busy && choosing.chosenId === id;
  const answers =
    preview.kind === 'group' && preview.plan ? rsvpChoices(preview.plan) : [];
  if (answers.length === 0)
    return (
      <Button
        busy={isBusy(ENTER)}
        {...joinButtonOf(preview)}
        {...choiceProps(ENTER, choosing)}
      />
    );
  return (
    <>
      <Text variant="strong">Are you going?</Text>
      <Row>
        {answers.map(({ id, status }) => (
          <Button
            key={id}
            grow
            small
            kind={status === 'yes' ? 'solid' : 'quiet'}
            label={RSVP_ANSWERS.find(({ value }) => value === status)!.label}
            busy={isBusy(id)}
            {...choiceProps(id, choosing)}
          />
        ))}
      </Row>
    </>
  );
}

/** The footer of a link's page. `who` says what it takes, or as whom one answers. */
export function LinkActions({ who, ...buttons }: Props & { who: string }) {
  return (
    <>
      <Buttons {...buttons} />
      <Text variant="caption" color="muted" centered>
        {describeReach(buttons.preview)}
        {'\n'}
        {who}
      </Text>
    </>
  );
}
