import { useState } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { groupsOf } from '@/lib/groups/refs';
import type { ListedPlace } from '@/lib/plans/place';
import { AddToPlanSheet } from './AddToPlanSheet';
import { useStartPlan } from './useStartPlan';

export function PlanButtons(place: ListedPlace) {
  const { data: groups, status, retry } = useLive(groupsOf(useSession().uid));
  const startPlan = useStartPlan(place);
  const [adding, setAdding] = useState(false);

  function start() {
    setAdding(false);
    if (groups) void startPlan(groups);
  }

  if (status === 'failed')
    return (
      <Button
        kind="quiet"
        label="Your groups did not load. Try again"
        onPress={retry}
      />
    );
  return (
    <Row>
      <Button
        grow
        kind="quiet"
        label="Add to plan"
        disabled={!groups}
        onPress={() => setAdding(true)}
      />
      <Button grow label="Start plan" disabled={!groups} onPress={start} />
      {adding && groups && (
        <AddToPlanSheet
          place={place}
          groups={groups}
          onStartPlan={start}
          onClose={() => setAdding(false)}
        />
      )}
    </Row>
  );
}
