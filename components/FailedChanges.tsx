import type { Failure } from '@/lib/queuedChange';
import { Banner } from './Banner';
import { IconButton } from './IconButton';

/** Says, where they were made, which changes were not saved: each reason once, until dismissed. */
export function FailedChanges({ failures }: { failures: readonly Failure[] }) {
  const problems = new Set(failures.map(({ problem }) => problem));
  return [...problems].map((problem) => (
    <Banner
      key={problem}
      tone="red"
      title="Not saved"
      message={problem}
      action={
        <IconButton
          icon="close"
          label="Dismiss"
          onPress={() =>
            failures
              .filter((failure) => failure.problem === problem)
              .forEach(({ dismiss }) => dismiss())
          }
        />
      }
    />
  ));
}
