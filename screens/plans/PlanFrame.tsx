import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { PlanMenu } from './PlanMenu';
import { stageOf } from './stage';
import { useTellTheChat } from './TellTheChat';
import type { PlanView } from './useVotes';

type Props = {
  view: PlanView;
  children: ReactNode;
  footer?: ReactNode;
  list?: boolean;
};

export function PlanFrame({ view, ...screen }: Props) {
  const { group, plan, now } = view;
  const tellTheChat = useTellTheChat(view);
  return (
    <Screen
      title={plan.title}
      subtitle={`${stageOf(plan, now).label} · ${group.name}`}
      actions={
        <>
          {plan.open && tellTheChat && (
            <IconButton icon="share" label="Share link" onPress={tellTheChat} />
          )}
          <PlanMenu {...view} />
        </>
      }
      {...screen}
    />
  );
}
