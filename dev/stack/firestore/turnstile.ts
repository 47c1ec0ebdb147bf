import { countQuirk } from '../quirks';

type Kind = 'commit' | 'listener';

const turns = new Map<string, { kind: Kind; inside: Set<Promise<unknown>> }>();

/**
 * The emulator cannot start or end a listener during a commit. One that starts then never hears of
 * that commit. One that ends then makes it throw, with its locks held and other listeners not told.
 * So in each project the two kinds take turns, while any number of one kind run together.
 */
export async function takeTurn(
  resource: string,
  kind: Kind,
  work: () => Promise<unknown>,
): Promise<void> {
  const project = /projects(?:\/|%2F)([\w-]+)/.exec(resource)?.[1] ?? '';
  const turn = turns.get(project) ?? { kind, inside: new Set() };
  turns.set(project, turn);

  const mustWait = () => turn.inside.size > 0 && turn.kind !== kind;
  if (mustWait()) countQuirk('a listener and a commit were kept apart');
  while (mustWait()) await Promise.allSettled(turn.inside);

  const running: Promise<unknown> = work().finally(() =>
    turn.inside.delete(running),
  );
  turn.kind = kind;
  turn.inside.add(running);
  await running;
}
