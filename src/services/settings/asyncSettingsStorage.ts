import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { DEFAULT_SETTINGS, type Settings, VEHICLES } from '@/types';

import type { SettingsStorage } from './SettingsStorage';

const STORAGE_KEY = 'settings';

/** The unreadable value may have been an opt-out, so telemetry is off. */
const UNREADABLE_SETTINGS: Settings = { ...DEFAULT_SETTINGS, telemetryEnabled: false };

const settingsSchema = z.object({
  telemetryEnabled: z.boolean().catch(UNREADABLE_SETTINGS.telemetryEnabled),
  defaultVehicle: z.enum(VEHICLES).catch(UNREADABLE_SETTINGS.defaultVehicle),
  seenGuide: z.boolean().catch(UNREADABLE_SETTINGS.seenGuide),
});

export const asyncSettingsStorage: SettingsStorage = {
  async loadSettings() {
    try {
      const json = await AsyncStorage.getItem(STORAGE_KEY);
      return json === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(json));
    } catch {
      return UNREADABLE_SETTINGS;
    }
  },

  saveSettings: (settings) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings)),
};
