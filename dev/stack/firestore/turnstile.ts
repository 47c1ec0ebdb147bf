import { countQuirk } from '../quirks';

type Kind = 'commit' | 'listener';

type Turn = {
  kind: Kind;
  inside: Set<Promise<unknown>>;
  /** The latest stretches of time in which some commit was under way. */
  busy: { from: number; to: number }[];
};

const STRETCHES_KEPT = 1000;

const turns = new Map<string, Turn>();

function turnOf(resource: string): Turn {
  const project = /projects(?:\/|%2F)([\w-]+)/.exec(resource)?.[1] ?? '';
  const turn = turns.get(project) ?? {
    kind: 'commit',
    inside: new Set(),
    busy: [],
  };
  turns.set(project, turn);
  return turn;
}

/** The last moment, up to `time`, at which the project had no commit under way. */
export function lastQuietTime(resource: string, time: number): number {
  const stretch = turnOf(resource).busy.findLast(({ from }) => from <= time);
  return stretch && time <= stretch.to ? stretch.from : time;
}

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
  const turn = turnOf(resource);
  const { inside, busy } = turn;

  const mustWait = () => inside.size > 0 && turn.kind !== kind;
  if (mustWait()) countQuirk('a listener and a commit were kept apart');
  while (mustWait()) await Promise.allSettled(inside);

  if (kind === 'commit' && inside.size === 0)
    busy.push({ from: Date.now(), to: Infinity });
  if (busy.length > STRETCHES_KEPT) busy.shift();
  const stretch = kind === 'commit' && busy.at(-1);

  const running: Promise<unknown> = work().finally(() => {
    inside.delete(running);
    if (stretch && inside.size === 0) stretch.to = Date.now();
  });
  turn.kind = kind;
  inside.add(running);
  await running;
}
