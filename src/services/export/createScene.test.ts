import { buildSchedule } from '@/flyover/buildSchedule';
import { getFrameState } from '@/flyover/getFrameState';
import { PHOTO_SIZE_PX } from '@/rendering/photoUsage';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createFakeTileSource } from '../../../dev/fakes/createFakeTileSource';
import { buildDocument } from '../../../test/builders';
import { createNodeGraphics } from '../../../test/graphics/createNodeGraphics';
import { encodeSolidImage } from '../../../test/graphics/solidImages';
import { createScene } from './createScene';

test('holds less than 150 MB of decoded images throughout a long trip', async () => {
  const graphics = await createNodeGraphics();
  const tileBytes = encodeSolidImage(graphics.skia, 'teal', 1024);
  const photoBytes = encodeSolidImage(graphics.skia, 'teal', PHOTO_SIZE_PX);
  const document = buildDocument(
    Array.from({ length: 10 }, (_, index) => ({
      lat: 40 + index,
      lon: 3 * index,
      photoCount: 4,
      leg: { vehicle: index % 2 === 0 ? 'plane' : 'car' },
    })),
  );
  const plan = buildSchedule(document.journey, 'vertical');
  const tileSource = { ...createFakeTileSource(), readTile: async () => tileBytes };
  const scene = await createScene({
    services: { graphics, tileSource, device: createFakeDevice() },
    document,
    plan,
    jpegs: {
      cards: new Map(document.journey.photos.map(({ assetUri }) => [assetUri, photoBytes])),
      markers: new Map(),
    },
  });

  let peakBytes = 0;
  for (let timeSeconds = 0; timeSeconds < plan.durationSeconds; timeSeconds += 0.1) {
    await scene.loadFrame(getFrameState(plan, timeSeconds));
    peakBytes = Math.max(peakBytes, scene.getDecodedBytes());
  }
  scene.dispose();

  expect(peakBytes).toBeGreaterThan(50e6);
  expect(peakBytes).toBeLessThan(150e6);
});
