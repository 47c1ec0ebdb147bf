export type Patch<T> = {
  [K in keyof T]?: T[K] extends Record<string, unknown> ? Patch<T[K]> : T[K];
};

export type Fields = Record<string, unknown>;

const isMap = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Lays changed fields over a document, as a merging Firestore write does. */
export function applyPatch(base: unknown, patch: Fields): Fields {
  const merged = isMap(base) ? { ...base } : {};
  for (const [key, value] of Object.entries(patch)) {
    merged[key] = isMap(value) ? applyPatch(merged[key], value) : value;
  }
  return merged;
}

export function holdsPatch(document: unknown, patch: Fields): boolean {
  return (
    isMap(document) &&
    Object.entries(patch).every(([key, value]) =>
      isMap(value)
        ? holdsPatch(document[key], value)
        : JSON.stringify(document[key]) === JSON.stringify(value),
    )
  );
}

/** An empty map in a patch changes nothing, but Firestore would replace the stored map with it. */
export const withoutEmptyMaps = (patch: Fields): Fields =>
  Object.fromEntries(
    Object.entries(patch).flatMap(([key, value]) => {
      if (!isMap(value)) return [[key, value]];
      const inner = withoutEmptyMaps(value);
      return Object.keys(inner).length > 0 ? [[key, inner]] : [];
    }),
  );
