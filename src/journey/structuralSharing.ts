/** Returns `target` itself when `changes` alter nothing, so memoised views do not render again. */
export function applyChanges<Target extends object>(
  target: Target,
  changes: Partial<Target>,
): Target {
  for (const key in changes) {
    if (changes[key] !== target[key]) return { ...target, ...changes };
  }
  return target;
}

/** Returns `previous` when `next` holds the same elements in the same order. */
export function reuseArray<Element>(previous: Element[], next: Element[]): Element[] {
  const isEqual =
    previous.length === next.length && next.every((element, index) => element === previous[index]);
  return isEqual ? previous : next;
}
