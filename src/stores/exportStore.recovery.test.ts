import { createExportFixture } from '../../test/createExportFixture';
import { createExportStore } from './exportStore';

async function relaunchStore(fixture) {
  const store = createExportStore(fixture);
  await store.getState().recoverJobs();
  return store.getState();
}

test('fails the job of a killed app and deletes its file', async () => {
  const fixture = await createExportFixture();
  await fixture.startRendering();
  fixture.videoEncoder.suspendCalls();

  const { job } = await relaunchStore(fixture);

  expect(job).toMatchObject({ status: 'failed', error: 'interrupted' });
  expect(await fixture.storage.exportJobs.listJobs()).toEqual([job]);
  expect(fixture.exportFiles.files.size).toBe(0);
});

test('deletes the row and the video of a finished job', async () => {
  const fixture = await createExportFixture();
  await fixture.startExport();

  const { job } = await relaunchStore(fixture);

  expect(job).toBeNull();
  expect(await fixture.storage.exportJobs.listJobs()).toEqual([]);
  expect(fixture.exportFiles.files.size).toBe(0);
});
