import type { Unready } from '@/lib/loadable';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StatePanel } from './StatePanel';

type Props = {
  state: Unready;
  /** What was wanted, as in "this plan". */
  what: string;
  cards?: number;
};

/** Stands in for data that is not there: loading, offline, failed or gone. */
export function Unloaded({ state, what, cards }: Props) {
  switch (state.status) {
    case 'loading':
      return <Skeleton cards={cards} />;
    case 'offline':
      return (
        <StatePanel
          icon="cloud-off"
          title="Needs connection"
          message={`We will load ${what} as soon as you are back online.`}
        />
      );
    case 'denied':
    case 'missing':
      return (
        <StatePanel
          icon="lock-outline"
          title="Not available"
          message={`You cannot open ${what}. It was deleted, or belongs to a group that you are not in.`}
        />
      );
    case 'failed':
      return (
        <StatePanel
          icon="error-outline"
          title="That did not load"
          message={`We could not load ${what}. Check your connection.`}
        >
          <Button kind="tinted" label="Try again" onPress={state.retry} />
        </StatePanel>
      );
  }
}
