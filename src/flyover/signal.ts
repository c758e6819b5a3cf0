import { clampNumber, interpolateNumber } from './interpolation';

/** A signal is a value over the whole video, as an array with this many samples per second. */
export const SAMPLE_RATE = 30;

export function readSignal(signal: number[], timeSeconds: number): number {
  const position = clampNumber(timeSeconds * SAMPLE_RATE, 0, signal.length - 1);
  const index = Math.floor(position);
  return interpolateNumber(signal[index]!, signal[Math.ceil(position)]!, position - index);
}

/** Repeats the first and the last sample, so that a window at index `i` is `i..i + 2 × radius`. */
function padSignal(signal: number[], radius: number): number[] {
  const repeatValue = (value: number) => new Array<number>(radius).fill(value);
  return repeatValue(signal[0]!).concat(signal, repeatValue(signal[signal.length - 1]!));
}

/** The minimum within `radius` samples of each sample. */
export function erodeSignal(signal: number[], radius: number): number[] {
  const padded = padSignal(signal, radius);
  return signal.map((_, index) => Math.min(...padded.slice(index, index + 2 * radius + 1)));
}

/** The maximum within `radius` samples of each sample. */
function dilateSignal(signal: number[], radius: number): number[] {
  const padded = padSignal(signal, radius);
  return signal.map((_, index) => Math.max(...padded.slice(index, index + 2 * radius + 1)));
}

/** Flattens the peaks that are narrower than twice `radius`, and changes nothing else. */
export function removeShortPeaks(signal: number[], radius: number): number[] {
  return dilateSignal(erodeSignal(signal, radius), radius);
}

function averageSignal(signal: number[], radius: number): number[] {
  const padded = padSignal(signal, radius);
  let windowSum = padded.slice(0, 2 * radius).reduce((sum, value) => sum + value, 0);
  return signal.map((_, index) => {
    windowSum += padded[index + 2 * radius]!;
    const mean = windowSum / (2 * radius + 1);
    windowSum -= padded[index]!;
    return mean;
  });
}

/** The triangle-weighted mean within an even `radius` of each sample. */
export function blurSignal(signal: number[], radius: number): number[] {
  return averageSignal(averageSignal(signal, radius / 2), radius / 2);
}

/** The highest signal at or below `ceiling` that changes by at most `getMaxStep(i)` after sample `i`. */
export function limitSlope(ceiling: number[], getMaxStep: (index: number) => number): number[] {
  const signal = [...ceiling];
  for (let index = 1; index < signal.length; index++) {
    signal[index] = Math.min(signal[index]!, signal[index - 1]! + getMaxStep(index - 1));
  }
  for (let index = signal.length - 2; index >= 0; index--) {
    signal[index] = Math.min(signal[index]!, signal[index + 1]! + getMaxStep(index));
  }
  return signal;
}
