import { askFirst } from '@/components/Dialogs';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Section } from '@/components/Section';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { memberName } from '@/lib/groups/group';
import { addressOf } from '@/lib/plans/place';
import { keyOfPlan, type Proposal } from '@/lib/plans/plan';
import { mayPropose, whyNotRemovable } from '@/lib/plans/proposals';
import { datesInOrder, lineOf } from '@/lib/plans/voting';
import { formatWhen } from '@/lib/time';
import { colors } from '@/theme';
import { toastProblem } from '@/utils/toasts';
import { useVotes, type PlanView } from '../planView';
import { AddButton, type OnAdd } from './ProposeButtons';

type Props = {
  view: PlanView;
  /** Given, each list ends with the ways to add to it. */
  onAdd?: OnAdd;
};

export function ProposalLists({ view, onAdd }: Props) {
  const { group, plan, now } = view;
  const { uid } = useSession();
  const { options } = useVotes(view);
  const removal = useCommand('removeProposal');
  const adding = onAdd && mayPropose(plan, uid, now);

  async function remove(proposalId: string, title: string) {
    const sure =
      lineOf(options, proposalId).every(({ votes }) => votes === 0) ||
      (await askFirst({
        title: `Remove ${title}?`,
        message: 'The votes for it go too. Every other vote stays.',
        yes: 'Remove',
        destructive: true,
      }));
    if (sure) await removal.run({ ...keyOfPlan(plan), proposalId });
  }

  function row(proposal: Proposal, title: string, icon: IconName, where = '') {
    const problem = whyNotRemovable(plan, options, proposal, uid);
    return (
      <ListRow
        key={proposal.id}
        icon={icon}
        title={title}
        hint={`${where && `${where}\n`}Added by ${proposal.addedBy === uid ? 'you' : memberName(group, proposal.addedBy)}`}
        trailing={
          <IconButton
            icon={problem ? 'lock-outline' : 'delete-outline'}
            label={
              problem ? `Why you cannot remove ${title}` : `Remove ${title}`
            }
            color={problem ? colors.muted : colors.red}
            onPress={() =>
              problem ? toastProblem(problem) : remove(proposal.id, title)
            }
          />
        }
      />
    );
  }

  return (
    <>
      <Section title="Where?">
        {plan.restaurants.length > 0 && (
          <List>
            {plan.restaurants.map((each) =>
              row(each, each.name, 'restaurant', addressOf(each)),
            )}
          </List>
        )}
        {adding && (
          <Row>
            <AddButton plan={plan} kind="restaurants" onAdd={onAdd} />
          </Row>
        )}
      </Section>
      <Section title="When?">
        {plan.dates.length > 0 && (
          <List>
            {datesInOrder(plan.dates).map((each) =>
              row(each, formatWhen(each.startsAt), 'event'),
            )}
          </List>
        )}
        {adding && (
          <Row>
            <AddButton plan={plan} kind="dates" onAdd={onAdd} />
          </Row>
        )}
      </Section>
    </>
  );
}
