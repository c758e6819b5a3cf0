import { buildSchedule } from '@/flyover/buildSchedule';
import { getFrameCount } from '@/flyover/buildTiming';
import { getFrameState } from '@/flyover/getFrameState';
import { createFormatter } from '@/formatting/createFormatter';
import type { Orientation, ProjectDocument } from '@/types';

import { buildDocument, LISBON, MADRID } from '../../test/builders';
import { buildLongTrip } from '../../test/graphics/buildLongTrip';
import { countSkiaCalls } from '../../test/graphics/countSkiaCalls';
import { createNodeGraphics } from '../../test/graphics/createNodeGraphics';
import { createSolidImage } from '../../test/graphics/solidImages';
import { buildMapContent, createSpriteCache } from './buildMapContent';
import { createFrameRenderer } from './createFrameRenderer';
import type { DrawingTools } from './types';

const MAX_CALLS_PER_FRAME = 200;
const FPS = 30;

let tools: DrawingTools;

beforeAll(async () => {
  const { skia, loadFonts } = await createNodeGraphics();
  tools = { skia, fonts: await loadFonts() };
});

function createVideo(document: ProjectDocument, orientation: Orientation = 'vertical') {
  const counter = countSkiaCalls(tools.skia);
  const { journey, project: appearance } = document;
  const plan = buildSchedule(journey, orientation);
  const image = counter.watchObject(createSolidImage(tools.skia, 'red', { width: 8, height: 8 }));
  const getImage = () => image;
  const countedTools = { ...tools, skia: counter.skia };
  const spriteCache = createSpriteCache();
  const content = buildMapContent({
    ...countedTools,
    journey,
    route: plan.route,
    appearance,
    getPhotoImage: getImage,
    spriteCache,
  });
  const formatter = createFormatter({ languageTag: 'en-GB', distanceUnit: 'km' });
  const renderer = createFrameRenderer({
    ...countedTools,
    document,
    plan,
    formatter,
    content,
    credit: '© Map',
  });

  /** Records the frame instead of rasterising it, which makes the same calls in less time. */
  function listFrameCalls(timeSeconds: number) {
    const recorder = tools.skia.PictureRecorder();
    const canvas = counter.watchObject(recorder.beginRecording());
    counter.takeCalls();
    renderer.drawFrame(canvas, getFrameState(plan, timeSeconds), {
      getTileImage: getImage,
      getPhotoImage: getImage,
    });
    recorder.finishRecordingAsPicture().dispose();
    recorder.dispose();
    return counter.takeCalls();
  }

  /** Every sixth frame, so that more is built anew in each than during playback. */
  const playVideo = () =>
    Array.from({ length: getFrameCount(plan, FPS) / 6 }, (_, index) =>
      listFrameCalls((6 * index) / FPS),
    );

  return { plan, counter, spriteCache, renderer, listFrameCalls, playVideo };
}

test.each(['vertical', 'horizontal'] as const)(
  'stays within the call budget throughout a %s video of 100 stops with 7,000-point legs',
  (orientation) => {
    const frames = createVideo(buildLongTrip(7000), orientation).playVideo();

    expect(Math.max(...frames.map((calls) => calls.length))).toBeLessThanOrEqual(
      MAX_CALLS_PER_FRAME,
    );
  },
);

test('builds no path or paragraph while the vehicle advances and the distance counts up', () => {
  const { plan, listFrameCalls } = createVideo(buildDocument([LISBON, MADRID]));
  const timeSeconds = plan.segments[2]!.startSeconds + 1;
  listFrameCalls(timeSeconds);

  const calls = listFrameCalls(timeSeconds + 1 / FPS);

  expect(calls).toContain('Canvas.drawPath');
  expect(
    calls.filter((call) => /^(Path|PathBuilder|ParagraphBuilder)\.|\.layout$/.test(call)),
  ).toEqual([]);
});

test('holds no more Skia objects at the end of 100 stops than a few stops need', () => {
  const { counter, playVideo } = createVideo(buildLongTrip(20));
  const initialCount = counter.listUndisposedObjects().length;

  playVideo();

  expect(counter.listUndisposedObjects().length - initialCount).toBeLessThan(50);
});

test('disposes every Skia object that it creates', () => {
  const stops = [
    { ...LISBON, caption: 'A caption that wraps '.repeat(3) },
    { ...MADRID, photoCount: 0 },
  ];
  const { counter, spriteCache, renderer, playVideo } = createVideo(
    buildDocument(stops, { markerStyle: 'images' }),
  );
  playVideo();

  renderer.dispose();
  spriteCache.dispose();

  expect(counter.listUndisposedObjects()).toEqual([]);
});
