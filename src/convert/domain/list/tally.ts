export const mean = <T>(
  items: readonly T[],
  measure: (item: T) => number | boolean,
) =>
  items.reduce((sum, item) => sum + Number(measure(item)), 0) /
  (items.length || 1);

export const mostly = <T>(
  items: readonly T[],
  test: (item: T, index: number) => unknown,
) => items.filter(test).length * 2 > items.length;

/** The first of the items with the highest score. */
export function best<T>(items: readonly T[], score: (item: T) => number) {
  if (items.length < 2) return items[0];
  return items
    .map((item) => ({ item, points: score(item) }))
    .reduce((top, next) => (next.points > top.points ? next : top)).item;
}

/** The share of values that differ. Teams and towns repeat, and people do not. */
export const variety = (values: readonly string[]) =>
  new Set(values).size / (values.length || 1);

export const isVaried = (values: readonly string[]) => variety(values) > 0.7;
