export type Unready = {
  status: 'loading' | 'offline' | 'denied' | 'missing' | 'failed';
  data?: undefined;
  retry(): void;
};

/** Data on its way to a screen. */
export type Loadable<T> = Unready | { status: 'ready'; data: T; retry(): void };

type Present<L> = L extends { status: 'ready'; data: infer T }
  ? NonNullable<T>
  : never;

const WORST_FIRST = [
  'denied',
  'missing',
  'failed',
  'offline',
  'loading',
] as const;

/** Ready once every part is, and every document among them exists. */
export function allOf<Parts extends Record<string, Loadable<unknown>>>(
  parts: Parts,
): Loadable<{ [Name in keyof Parts]: Present<Parts[Name]> }> {
  const retry = () => Object.values(parts).forEach((part) => part.retry());
  const statuses = Object.values(parts).map((part) =>
    part.data === null ? 'missing' : part.status,
  );
  const status = WORST_FIRST.find((each) => statuses.includes(each));
  if (status) return { status, retry };
  const data = Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [name, part.data]),
  );
  return { status: 'ready', data: data as never, retry };
}
