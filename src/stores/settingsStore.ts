import PQueue from 'p-queue';
import { createStore } from 'zustand';

import type { Services } from '@/services/Services';
import type { Settings } from '@/types';

export interface SettingsState {
  settings: Settings;
  /** Rejects, with the settings unchanged, when they cannot be saved. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

/** Loads the settings and applies the telemetry choice, which must precede the first map. */
export async function loadSettingsStore({
  settingsStorage,
  mapProvider,
}: Pick<Services, 'settingsStorage' | 'mapProvider'>) {
  const initialSettings = await settingsStorage.loadSettings();
  await mapProvider.setTelemetryEnabled(initialSettings.telemetryEnabled);
  const queue = new PQueue({ concurrency: 1 });

  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,
    updateSettings: (changes) =>
      queue.add(async () => {
        const previous = get().settings;
        const settings = { ...previous, ...changes };
        await settingsStorage.saveSettings(settings);
        set({ settings });
        if (settings.telemetryEnabled !== previous.telemetryEnabled) {
          await mapProvider.setTelemetryEnabled(settings.telemetryEnabled);
        }
      }),
  }));
}

export type SettingsStore = Awaited<ReturnType<typeof loadSettingsStore>>;
