import { Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import { isAhead } from '@/lib/plans/voting';
import { formatWhen } from '@/lib/time';
import { People } from '../People';
import { useVotes, type PlanView } from '../planView';
import { PickButton } from './PickButton';

type Props = { view: PlanView; optionId: string; onClose(): void };

/** Where everyone stands on one option. */
export function OptionSheet({ view, optionId, onClose }: Props) {
  const { group, plan, now } = view;
  const { uid } = useSession();
  const { answers, options, leader } = useVotes(view);
  const option = options.find(({ id }) => id === optionId);
  if (!option) return null;
  const { voted, none, waiting } = answers;
  const against = [...voted, ...none].filter(
    (id) => !option.voterIds.includes(id),
  );

  const side = (title: string, ids: string[]) =>
    ids.length > 0 && (
      <>
        <Text role="heading" aria-level={3} variant="overline" color="muted">
          {title} ({ids.length})
        </Text>
        <People group={group} ids={ids} />
      </>
    );

  return (
    <Sheet
      title={option.restaurant.name}
      onClose={onClose}
      footer={
        plan.organizerId === uid &&
        isAhead(option, now) && <PickButton view={view} option={option} />
      }
    >
      <Row wrap>
        <Pill
          icon="event"
          iconTone="orange"
          label={formatWhen(option.date.startsAt)}
        />
        {option === leader && <Pill icon="star" tone="mint" label="Leading" />}
      </Row>
      {side('Works for', option.voterIds)}
      {side('Not ticked by', against)}
      {side('Yet to answer', waiting)}
    </Sheet>
  );
}
