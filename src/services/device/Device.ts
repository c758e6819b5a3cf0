import type { Locale } from '@/types';

/** A value that changes over time, in the shape that `useSyncExternalStore` reads. */
export interface Observable<Value> {
  getValue: () => Value;
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

export interface Device {
  appVersion: string;
  locale: Locale;
  isOnline: Observable<boolean>;
  /** False in the background. Android counts a permission dialog as the background. */
  isForeground: Observable<boolean>;
  /** The app is locked to portrait unless a screen allows rotation. */
  setRotationAllowed(isAllowed: boolean): void;
  setKeepAwake(isEnabled: boolean): void;
  playHaptic(kind: 'selection' | 'drop' | 'success'): void;
  hideLaunchScreen(): void;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
