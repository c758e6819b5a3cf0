import { DEFAULT_SETTINGS } from '@/types';

import { createTestServices } from '../../test/createTestServices';
import { loadSettingsStore } from './settingsStore';

test('saves both of two overlapping changes', async () => {
  const services = await createTestServices();
  const { updateSettings } = (await loadSettingsStore(services)).getState();

  await Promise.all([
    updateSettings({ defaultVehicle: 'train' }),
    updateSettings({ seenGuide: true }),
  ]);

  expect(await services.settingsStorage.loadSettings()).toMatchObject({
    defaultVehicle: 'train',
    seenGuide: true,
  });
});

test('keeps the settings when a change cannot be saved', async () => {
  const services = await createTestServices();
  const store = await loadSettingsStore(services);
  jest.spyOn(services.settingsStorage, 'saveSettings').mockRejectedValue(new Error('disk is full'));

  await expect(store.getState().updateSettings({ seenGuide: true })).rejects.toThrow(
    'disk is full',
  );

  expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
});
