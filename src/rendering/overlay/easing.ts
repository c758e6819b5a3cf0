import { easeInOut, getFraction } from '@/flyover/interpolation';

/** From 0 to 1 over `durationSeconds` after `startSeconds`, gently at both ends. */
export function getFade(timeSeconds: number, startSeconds: number, durationSeconds: number) {
  return easeInOut(getFraction(timeSeconds, startSeconds, startSeconds + durationSeconds));
}

/** Like `getFade`, but it starts fast and settles slowly, which suits movement. */
export function getSettle(timeSeconds: number, startSeconds: number, durationSeconds: number) {
  return 1 - (1 - getFraction(timeSeconds, startSeconds, startSeconds + durationSeconds)) ** 3;
}
