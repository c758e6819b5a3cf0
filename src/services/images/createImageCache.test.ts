import type { SkImage } from '@shopify/react-native-skia';

import { createImageCache, type ImageCacheOptions } from './createImageCache';

const IMAGE_BYTES = 400;

function createFixture(overrides: Partial<ImageCacheOptions> = {}) {
  const disposedKeys: string[] = [];
  const loadImage = jest.fn(async (key: string) => {
    if (key === 'missing') return null;
    const image = { width: () => 10, height: () => 10, dispose: () => disposedKeys.push(key) };
    return image as unknown as SkImage;
  });
  const cache = createImageCache({ loadImage, maxBytes: 2 * IMAGE_BYTES, ...overrides });
  return { cache, disposedKeys, getLoadedKeys: () => loadImage.mock.calls.map(([key]) => key) };
}

describe('createImageCache', () => {
  test('loads a key once for overlapping and repeated requests', async () => {
    const { cache, getLoadedKeys } = createFixture();

    await Promise.all([cache.loadImages(['a']), cache.loadImages(['a'])]);
    await cache.loadImages(['a']);

    expect(getLoadedKeys()).toEqual(['a']);
    expect(cache.getImage('a')).not.toBeNull();
  });

  test('disposes the least recently requested image when maxBytes is exceeded', async () => {
    const { cache, disposedKeys } = createFixture();

    for (const key of ['a', 'b', 'a', 'c']) await cache.loadImages([key]);

    expect(disposedKeys).toEqual(['b']);
    expect(cache.getImage('b')).toBeNull();
    expect(cache.getDecodedBytes()).toBe(2 * IMAGE_BYTES);
  });

  test('keeps every image of the latest request even above maxBytes', async () => {
    const { cache } = createFixture();

    await cache.loadImages(['a', 'b', 'c']);

    expect(cache.getDecodedBytes()).toBe(3 * IMAGE_BYTES);
  });

  test('drops the queued loads of a replaced request', async () => {
    const { cache, getLoadedKeys } = createFixture({ concurrency: 1 });

    await Promise.all([cache.loadImages(['a', 'b', 'c']), cache.loadImages(['d'])]);

    expect(getLoadedKeys()).toEqual(['a', 'd']);
  });

  test('loads a dropped key when it is requested again', async () => {
    const { cache } = createFixture({ concurrency: 1 });
    await Promise.all([cache.loadImages(['a', 'b']), cache.loadImages([])]);

    await cache.loadImages(['b']);

    expect(cache.getImage('b')).not.toBeNull();
  });

  test('retries a failed key only after a request without it', async () => {
    const { cache, getLoadedKeys } = createFixture();

    for (const key of ['missing', 'missing', 'a', 'missing']) await cache.loadImages([key]);

    expect(getLoadedKeys()).toEqual(['missing', 'a', 'missing']);
  });

  test('rejects with the error of loadImage', async () => {
    const { cache } = createFixture({ loadImage: () => Promise.reject(new Error('unreadable')) });

    await expect(cache.loadImages(['a'])).rejects.toThrow('unreadable');
  });

  test('disposes an image that arrives after dispose without reporting it', async () => {
    const onLoad = jest.fn();
    const { cache, disposedKeys } = createFixture({ onLoad });

    const request = cache.loadImages(['a']);
    cache.dispose();
    await request;

    expect(disposedKeys).toEqual(['a']);
    expect(onLoad).not.toHaveBeenCalled();
  });
});
