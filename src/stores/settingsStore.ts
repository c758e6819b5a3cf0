import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import { createStore } from 'zustand';

import type { Services } from '@/services/Services';
import type { Settings } from '@/types';

export const TELEMETRY_TIMEOUT_MS = 5000;

export interface SettingsState {
  settings: Settings;
  /** Rejects when the settings cannot be saved, which leaves them unchanged, or applied. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

/** Loads the settings and applies the telemetry choice, which must precede the first map. */
export async function loadSettingsStore({
  settingsStorage,
  mapProvider,
}: Pick<Services, 'settingsStorage' | 'mapProvider'>) {
  function applyTelemetry(isEnabled: boolean) {
    return pTimeout(mapProvider.setTelemetryEnabled(isEnabled), {
      milliseconds: TELEMETRY_TIMEOUT_MS,
    });
  }

  const initialSettings = await settingsStorage.loadSettings();
  // Until a call succeeds the provider shows its fallback map, so the app can start without one.
  await applyTelemetry(initialSettings.telemetryEnabled).catch(console.warn);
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
          await applyTelemetry(settings.telemetryEnabled);
        }
      }),
  }));
}
