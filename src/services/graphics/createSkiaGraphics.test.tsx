import type { SkPicture } from '@shopify/react-native-skia';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { createSkiaGraphics } from './createSkiaGraphics';
import type { PictureViewHandle } from './Graphics';

jest.mock('@shopify/react-native-skia', () => ({
  SkiaPictureView: 'SkiaPictureView',
  Skia: {
    Data: { fromBytes: (bytes: Uint8Array) => bytes },
    Typeface: { MakeFreeTypeFaceFromData: () => ({}) },
    TypefaceFontProvider: { Make: () => ({ registerFont: () => {} }) },
    Surface: { MakeOffscreen: () => null },
  },
}));

const loadFontBytes = async () => new Uint8Array(1);

describe('fonts', () => {
  test('load once', async () => {
    const graphics = createSkiaGraphics({ loadFontBytes });

    expect(await graphics.loadFonts()).toBe(await graphics.loadFonts());
  });

  test('load again after a failure', async () => {
    const failOnce = jest.fn(loadFontBytes).mockRejectedValueOnce(new Error('Read failed'));
    const graphics = createSkiaGraphics({ loadFontBytes: failOnce });
    await expect(graphics.loadFonts()).rejects.toThrow('Read failed');

    await expect(graphics.loadFonts()).resolves.toMatchObject({ fallbackFamilies: [] });
  });
});

test('throws when the frame surface cannot be allocated', () => {
  const graphics = createSkiaGraphics({ loadFontBytes });

  expect(() => graphics.createFrameSurface({ width: 1080, height: 1920 })).toThrow('1080×1920');
});

describe('PictureView', () => {
  const createPicture = () => ({ dispose: jest.fn() }) as unknown as SkPicture;

  function renderPictureView() {
    const setJsiProperty = jest.fn();
    Object.assign(globalThis, { SkiaViewApi: { setJsiProperty } });
    const { PictureView } = createSkiaGraphics({ loadFontBytes });
    const ref = createRef<PictureViewHandle>();
    render(<PictureView ref={ref} size={{ width: 100, height: 100 }} />);
    return { setJsiProperty, showPicture: ref.current!.showPicture };
  }

  test('sends a picture to its own native view', () => {
    const { setJsiProperty, showPicture } = renderPictureView();
    const picture = createPicture();

    showPicture(picture);

    const { nativeID } = screen.root.findByType('SkiaPictureView' as never).props;
    expect(setJsiProperty).toHaveBeenLastCalledWith(Number(nativeID), 'picture', picture);
  });

  test('disposes a picture only when the next replaces it', () => {
    const { showPicture } = renderPictureView();
    const [first, second] = [createPicture(), createPicture()];

    showPicture(first);
    showPicture(second);

    expect(first.dispose).toHaveBeenCalledTimes(1);
    expect(second.dispose).not.toHaveBeenCalled();
  });

  test('disposes the last picture on unmount', () => {
    const picture = createPicture();
    renderPictureView().showPicture(picture);

    screen.unmount();

    expect(picture.dispose).toHaveBeenCalledTimes(1);
  });
});
