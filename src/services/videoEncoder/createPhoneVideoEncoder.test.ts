import { fileContents, writeFile } from '../../../test/phone/mockFileSystem';
import { createPhoneVideoEncoder } from './createPhoneVideoEncoder';
import type { VideoFormat } from './VideoEncoder';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/phone/mockFileSystem'));

const OUTPUT_URI = 'file:///cache/exports/Lisbon.mp4';
const FORMAT: VideoFormat = { width: 2, height: 2, fps: 30, bitsPerSecond: 1000 };
const PIXELS = new Uint8Array(16);

function createEncoder() {
  const nativeEncoder = {
    isFormatSupported: jest.fn(async () => true),
    start: jest.fn(async (outputUri: string) => writeFile(outputUri)),
    appendFrame: jest.fn(async () => {}),
    finish: jest.fn(async () => {}),
    cancel: jest.fn(async () => {}),
  };
  return { nativeEncoder, encoder: createPhoneVideoEncoder(nativeEncoder) };
}

async function startSession() {
  const { nativeEncoder, encoder } = createEncoder();
  return { nativeEncoder, encoder, session: await encoder.startSession(OUTPUT_URI, FORMAT) };
}

afterEach(() => jest.useRealTimers());

test('passes the pixels on before appendFrame returns, so the caller can reuse them', async () => {
  const { nativeEncoder, session } = await startSession();

  void session.appendFrame(PIXELS);

  expect(nativeEncoder.appendFrame).toHaveBeenCalledWith(PIXELS);
});

test('keeps a finished file', async () => {
  const { session } = await startSession();

  await session.finish();

  expect([...fileContents.keys()]).toEqual([OUTPUT_URI]);
});

test.each([
  ['ERR_STORAGE_FULL', 'storageFull'],
  ['ERR_INTERRUPTED', 'interrupted'],
  ['ERR_UNSUPPORTED', 'unsupported'],
  ['ERR_TIMEOUT', 'timeout'],
  ['ERR_UNEXPECTED', 'failed'],
])('reports the native code %s as %s', async (nativeCode, expectedCode) => {
  const { nativeEncoder, session } = await startSession();
  nativeEncoder.appendFrame.mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));

  await expect(session.appendFrame(PIXELS)).rejects.toMatchObject({
    name: 'VideoEncoderError',
    code: expectedCode,
  });
});

test('times out and deletes the file when a native call hangs', async () => {
  const { nativeEncoder, session } = await startSession();
  jest.useFakeTimers();
  nativeEncoder.appendFrame.mockReturnValue(new Promise(() => {}));

  const result = session.appendFrame(PIXELS).catch((error) => error);
  await jest.advanceTimersByTimeAsync(45_000);

  expect(await result).toMatchObject({ code: 'timeout' });
  expect(fileContents.size).toBe(0);
});

test('deletes a file that was finished just before the cancellation', async () => {
  const { session } = await startSession();

  await Promise.all([session.finish(), session.cancel()]);

  expect(fileContents.size).toBe(0);
});

test('does not reject when the native cancellation fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { nativeEncoder, session } = await startSession();
  nativeEncoder.cancel.mockRejectedValue(new Error('The app context was lost'));

  await expect(session.cancel()).resolves.toBeUndefined();
});

test('does not let an older session cancel the current one', async () => {
  const { nativeEncoder, encoder, session } = await startSession();
  await encoder.startSession(OUTPUT_URI, FORMAT);

  await session.cancel();

  expect(nativeEncoder.cancel).not.toHaveBeenCalled();
  expect(fileContents.size).toBe(1);
});

test('refuses a frame from an older session', async () => {
  const { encoder, session } = await startSession();
  await encoder.startSession(OUTPUT_URI, FORMAT);

  await expect(session.appendFrame(PIXELS)).rejects.toMatchObject({ code: 'interrupted' });
});
