/** `count` items at equal intervals; `count` is at most the number of items. */
function pickEvenly<Item>(items: Item[], count: number): Item[] {
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)]!,
  );
}

/**
 * Picks at most `maxCount` items, in their order. Every day gets an equal share, and what a day with
 * few items cannot use goes to the others, so a busy day does not crowd out the rest of a trip.
 */
export function spreadOverDays<Item>(days: Item[][], maxCount: number): Item[] {
  const filledDays = days.filter((day) => day.length > 0);
  const pickedDays = pickEvenly(filledDays, Math.min(filledDays.length, maxCount));
  const smallestFirst = [...pickedDays].sort((first, second) => first.length - second.length);

  const shares = new Map<Item[], number>();
  let remainingCount = maxCount;
  smallestFirst.forEach((day, index) => {
    const equalShare = Math.floor(remainingCount / (smallestFirst.length - index));
    const share = Math.min(day.length, equalShare);
    shares.set(day, share);
    remainingCount -= share;
  });
  return pickedDays.flatMap((day) => pickEvenly(day, shares.get(day)!));
}
