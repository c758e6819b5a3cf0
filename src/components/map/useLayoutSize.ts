import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/flyover/types';

/** The default until the first layout event. */
const ESTIMATED_SIZE: Size = { width: 360, height: 240 };

/** The size of the view that gets `onLayout`. `size` keeps its identity until it changes. */
export function useLayoutSize() {
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);

  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden view measures zero; it keeps its picture for when it shows again.
    if (width === 0 || height === 0) return;
    setMeasuredSize((size) =>
      size?.width === width && size.height === height ? size : { width, height },
    );
  }, []);

  return { size: measuredSize ?? ESTIMATED_SIZE, isMeasured: measuredSize !== null, onLayout };
}
