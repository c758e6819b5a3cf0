import type { Observable } from '@/services/device/Device';

export interface WritableObservable<Value> extends Observable<Value> {
  /** Notifies the listeners when `value` differs from the current one. */
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
