export const sortedBy = <T>(items: readonly T[], key: (item: T) => number): T[] =>
  [...items].sort((a, b) => key(a) - key(b));

export const withoutId = <T extends { id: string }>(items: readonly T[], id: string): T[] =>
  items.filter((item) => item.id !== id);

/** Adds each item, or replaces the one with its id by whichever `choose` prefers. */
export function upsert<T extends { id: string }>(
  items: readonly T[],
  incoming: readonly T[],
  choose: (known: T, arrived: T) => T = (_, arrived) => arrived,
): T[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  for (const item of incoming) {
    const known = byId.get(item.id);
    byId.set(item.id, known ? choose(known, item) : item);
  }
  return [...byId.values()];
}
