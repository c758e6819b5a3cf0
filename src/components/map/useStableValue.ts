import { useState } from 'react';

/** Returns the previous value for as long as `isEqual` finds `value` equal to it. */
export function useStableValue<Value extends object>(
  value: Value,
  isEqual: (first: Value, second: Value) => boolean,
): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}

export function areListsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isEqual: (firstItem: Item, secondItem: Item) => boolean = Object.is,
): boolean {
  return (
    first.length === second.length && first.every((item, index) => isEqual(item, second[index]!))
  );
}
