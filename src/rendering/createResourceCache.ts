import { createResourceScope, type ResourceScope } from './createResourceScope';

export interface ResourceCache<Value> {
  /** Calls `build` on a miss. What `build` adds to its scope is disposed on eviction. */
  getValue(key: string | number, build: (scope: ResourceScope) => Value): Value;
  dispose(): void;
}

/** Keeps the `capacity` most recently used values. */
export function createResourceCache<Value>(capacity: number): ResourceCache<Value> {
  const entries = new Map<string | number, { value: Value; scope: ResourceScope }>();

  function trimEntries(maxCount: number) {
    for (const [key, { scope }] of entries) {
      if (entries.size <= maxCount) return;
      scope.dispose();
      entries.delete(key);
    }
  }

  return {
    getValue(key, build) {
      let entry = entries.get(key);
      if (!entry) {
        const scope = createResourceScope();
        entry = { value: build(scope), scope };
      }
      // A Map iterates in insertion order, so this makes the entry the last to be evicted.
      entries.delete(key);
      entries.set(key, entry);
      trimEntries(capacity);
      return entry.value;
    },
    dispose: () => trimEntries(0),
  };
}
