import { foldText } from '../text';

/** Equal for names that read alike, such as "José" and "jose". */
export const plainName = (name: string) => foldText(name).replace(/\s/g, '');

/** Names by id. The first Ana stays "Ana", and the next becomes "Ana (2)". */
export function tellApart(people: { id: string; name: string }[]) {
  const taken = new Set<string>();
  return new Map(
    people.map(({ id, name }) => {
      const plain = plainName(name);
      const numbered = (count: number) =>
        count > 1 ? `${plain}(${count})` : plain;
      let count = 1;
      while (taken.has(numbered(count))) count++;
      taken.add(numbered(count));
      return [id, count > 1 ? `${name} (${count})` : name];
    }),
  );
}
