import debounce from 'lodash.debounce';
import { useEffect, useRef, useState } from 'react';

import { decodeImage } from '@/rendering/decodeImage';
import type { PhotoImageLookup } from '@/rendering/types';
import { createImageCache, type ImageCache } from '@/services/images/createImageCache';
import { useApp } from '@/stores/AppContext';

import { loadMarkerJpeg } from './loadMarkerJpeg';

/** Each batch of photos rebuilds the map's content, so arrivals are gathered for this long. */
const BATCH_WAIT_MS = 40;
const MAX_BATCH_WAIT_MS = 600;

/** Loads the photos of image markers. `getPhotoImage` has a new identity after each batch. */
export function useMarkerPhotos(assetUris: string[]): { getPhotoImage: PhotoImageLookup } {
  const { graphics, photoLibrary } = useApp().services;
  const cacheRef = useRef<ImageCache | null>(null);
  const [photos, setPhotos] = useState<{ getPhotoImage: PhotoImageLookup }>({
    getPhotoImage: () => null,
  });

  useEffect(() => {
    const publishBatch = debounce(
      () => setPhotos({ getPhotoImage: (assetUri) => cache.getImage(assetUri) }),
      BATCH_WAIT_MS,
      { maxWait: MAX_BATCH_WAIT_MS },
    );
    const cache = createImageCache({
      loadImage: (assetUri) =>
        loadMarkerJpeg(photoLibrary, assetUri).then(
          (jpeg) => decodeImage(graphics.skia, jpeg),
          () => null,
        ),
      // Only the requested photos are kept.
      maxBytes: 0,
      concurrency: 2,
      onLoad: publishBatch,
    });
    cacheRef.current = cache;
    return () => {
      publishBatch.cancel();
      cache.dispose();
    };
  }, [graphics, photoLibrary]);

  useEffect(() => void cacheRef.current?.loadImages(assetUris), [assetUris]);

  return photos;
}
