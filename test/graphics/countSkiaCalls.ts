import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/rendering/types';

const BYTES_PER_PIXEL = 4;

export interface SkiaCallCounter {
  /** Counts the calls on it, and on every Skia object that it returns. */
  skia: SkiaApi;
  /** The same for an object that was made earlier, such as a canvas or a decoded image. */
  watchObject<Value>(value: Value): Value;
  /** The calls since the previous `takeCalls`, such as `Canvas.drawPath` or `Path.MakeFromCmds`. */
  takeCalls(): string[];
  /** The type names of the objects that were made through `skia` and not disposed. */
  listUndisposedObjects(): string[];
  /** The largest decoded size of the images that were undisposed at one time. */
  getPeakImageBytes(): number;
}

/** In the CanvasKit build, every Skia object and factory has this key. */
function isSkiaObject(value: unknown): value is { __typename__?: string } {
  return typeof value === 'object' && value !== null && 'CanvasKit' in value;
}

/** Wraps the CanvasKit build of Skia. Calls that Skia makes internally are not counted. */
export function countSkiaCalls(skia: SkiaApi): SkiaCallCounter {
  const calls: string[] = [];
  const undisposedObjects = new Map<object, string>();
  let peakImageBytes = 0;

  function getImageBytes(): number {
    return [...undisposedObjects]
      .flatMap(([object, typeName]) => (typeName === 'Image' ? (object as SkImage) : []))
      .reduce((sum, image) => sum + image.width() * image.height() * BYTES_PER_PIXEL, 0);
  }

  function wrapResult(result: unknown, receiver: object) {
    if (!isSkiaObject(result)) return result;
    const typeName = result.__typename__ ?? 'Object';
    // A canvas belongs to its surface or its recorder.
    if (result !== receiver && typeName !== 'Canvas') undisposedObjects.set(result, typeName);
    if (typeName === 'Image') peakImageBytes = Math.max(peakImageBytes, getImageBytes());
    return wrapObject(result, typeName);
  }

  function wrapObject<Value extends object>(object: Value, name: string): Value {
    return new Proxy(object, {
      get(target, key) {
        const member: unknown = Reflect.get(target, key);
        if (isSkiaObject(member)) return wrapObject(member, String(key));
        if (typeof member !== 'function') return member;
        return (...parameters: unknown[]) => {
          calls.push(`${name}.${String(key)}`);
          if (key === 'dispose') undisposedObjects.delete(target);
          return wrapResult(member.apply(target, parameters), target);
        };
      },
    });
  }

  return {
    skia: wrapObject(skia, 'Skia'),
    watchObject: (value) =>
      isSkiaObject(value) ? wrapObject(value, value.__typename__ ?? 'Object') : value,
    takeCalls: () => calls.splice(0),
    listUndisposedObjects: () => [...undisposedObjects.values()],
    getPeakImageBytes: () => peakImageBytes,
  };
}
