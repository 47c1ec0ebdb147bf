import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ShareLinkButton } from '../groups/ShareLinkButton';
import { PlanMenu } from './PlanMenu';
import { stageOf } from './stage';
import type { PlanView } from './useVotes';

type Props = {
  view: PlanView;
  children: ReactNode;
  footer?: ReactNode;
  list?: boolean;
};

export function PlanFrame({ view, ...screen }: Props) {
  const { group, plan, now } = view;
  return (
    <Screen
      title={plan.title}
      subtitle={`${stageOf(plan, now).label} · ${group.name}`}
      actions={
        <>
          {plan.open && (
            <ShareLinkButton
              groupId={group.id}
              planId={plan.id}
              title={plan.title}
            />
          )}
          <PlanMenu {...view} />
        </>
      }
      {...screen}
    />
  );
}
