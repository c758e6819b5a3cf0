import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { buildTiming } from '@/flyover/buildTiming';

import { buildDocument } from '../../../test/builders';
import { createPlayback } from './createPlayback';
import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';

const FRAME_MS = 16;

function startPlayback(durationSeconds = 10) {
  const playback = createPlayback(durationSeconds);
  playback.getState().endBuffering();
  playback.getState().play();
  return playback;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('createPlayback', () => {
  test('holds the clock while scrubbing and resumes from the new time', () => {
    const playback = startPlayback();
    const { seek, setScrubbing } = playback.getState();

    setScrubbing(true);
    seek(5);
    jest.advanceTimersByTime(2000);
    setScrubbing(false);
    jest.advanceTimersByTime(1000);

    expect(playback.getState().timeSeconds).toBeCloseTo(6, 1);
  });

  test('publishes one time for a burst of seeks', () => {
    const playback = createPlayback(10);
    const times: number[] = [];
    playback.subscribe(({ timeSeconds }) => times.push(timeSeconds));

    [1, 2, 3].forEach(playback.getState().seek);
    jest.advanceTimersByTime(100);

    expect(times).toEqual([3]);
  });

  test('does not count the time spent paused', () => {
    const playback = startPlayback();
    jest.advanceTimersByTime(1000);

    playback.getState().pause();
    jest.advanceTimersByTime(5000);
    playback.getState().play();
    jest.advanceTimersByTime(FRAME_MS);

    expect(playback.getState().timeSeconds).toBeCloseTo(1, 1);
  });

  test('requests no frame once it has ended', () => {
    startPlayback(1);

    jest.advanceTimersByTime(1100);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('keeps the time inside a duration that shrinks', () => {
    const playback = startPlayback();
    jest.advanceTimersByTime(9000);

    playback.getState().setDuration(8);

    expect(playback.getState().timeSeconds).toBe(8);
  });

  test('renders the controls for each second, not for each frame', async () => {
    const document = buildDocument();
    const playback = startPlayback();
    const onRender = jest.fn();
    render(
      <Profiler id="controls" onRender={onRender}>
        <PlayButton playback={playback} />
        <Scrubber document={document} playback={playback} timing={buildTiming(document.journey)} />
      </Profiler>,
    );
    // The icon renders again once its font has loaded.
    await act(async () => {});
    onRender.mockClear();

    // One `act` per frame, because React would merge the renders inside a single one.
    for (let elapsedMs = 0; elapsedMs < 1900; elapsedMs += FRAME_MS) {
      act(() => jest.advanceTimersByTime(FRAME_MS));
    }

    expect(onRender).toHaveBeenCalledTimes(2);
  });
});
