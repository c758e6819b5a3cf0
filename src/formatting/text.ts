/** A video time, such as `1:24`. */
export function formatClock(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** `noun` must take a regular plural. */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** Such as `1 stop` or `17 stops`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(count, noun)}`;
}
