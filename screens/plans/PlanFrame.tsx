import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useSession } from '@/hooks/useSession';
import { seatsOfferedInGroup } from '@/lib/guests/seats';
import { space } from '@/theme';
import { OneOfThese } from '../guests/OneOfThese';
import { PlanMenu } from './PlanMenu';
import { stageOf, type PlanView } from './planView';
import { useTellTheChat } from './TellTheChat';

type Props = {
  view: PlanView;
  children: ReactNode;
  footer?: ReactNode;
  list?: boolean;
};

export function PlanFrame({ view, children, ...screen }: Props) {
  const { group, plan, now } = view;
  const { uid } = useSession();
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
    >
      <OneOfThese
        scope={{ kind: 'group', id: group.id }}
        seats={seatsOfferedInGroup(group, uid, now)}
        style={screen.list && styles.offer}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ offer: { marginBottom: space.sm } });
