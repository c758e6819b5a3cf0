import type { Settings } from '@/types';

export interface SettingsStorage {
  loadSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
}
