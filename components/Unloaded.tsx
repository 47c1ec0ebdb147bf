import type { Unready } from '@/lib/loadable';
import { Banner } from './Banner';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StatePanel } from './StatePanel';

const explain = (what: string) =>
  ({
    offline: {
      icon: 'cloud-off',
      title: 'Needs connection',
      message: `We will load ${what} as soon as you are back online.`,
    },
    denied: {
      icon: 'lock-outline',
      title: 'Not available',
      message: `You cannot open ${what}. It was deleted, or belongs to a group that you are not in.`,
    },
    failed: {
      icon: 'error-outline',
      title: 'That did not load',
      message: `We could not load ${what}. Check your connection.`,
    },
  }) as const;

type Props = {
  state: Unready;
  /** What was wanted, as in "this plan". */
  what: string;
  /** How much is expected. What stands in for one card is kept as small as one. */
  cards?: number;
};

/** Stands in for data that is not there: loading, offline, failed or gone. */
export function Unloaded({ state: { status, retry }, what, cards }: Props) {
  if (status === 'loading') return <Skeleton cards={cards} />;

  const words = explain(what)[status === 'missing' ? 'denied' : status];
  const small = cards === 1;
  const action = status === 'failed' && (
    <Button
      kind={small ? 'link' : 'tinted'}
      label="Try again"
      onPress={retry}
    />
  );
  return small ? (
    <Banner tone="neutral" {...words} action={action} />
  ) : (
    <StatePanel {...words}>{action}</StatePanel>
  );
}
