import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { App } from '@/App';
import type { Services } from '@/services/Services';
import { asyncSettingsStorage } from '@/services/settings/asyncSettingsStorage';

import { CONTROLS_CHANGE_EVENT } from '../desktop/showDesktopFrame';
import type { FakeLibraryState, FakePhotoLibrary } from '../fakes/createFakePhotoLibrary';
import { createControls } from './createControls';
import { createDevDatabase } from './createDevDatabase';
import { createDevGraphics } from './createDevGraphics';
import { createFakes } from './createFakes';
import { imitatePhone } from './imitatePhone';

const PERMISSION_KEY = 'dev.photoPermission';

/** A phone remembers the permission across launches. */
function persistPermission({ getState, setState, subscribe }: FakePhotoLibrary) {
  const permission = localStorage.getItem(PERMISSION_KEY) as FakeLibraryState['permission'] | null;
  setState({ permission: permission ?? 'notAsked' });
  subscribe(() => localStorage.setItem(PERMISSION_KEY, getState().permission));
}

function notifyDesktopFrame() {
  window.parent.dispatchEvent(new Event(CONTROLS_CHANGE_EVENT));
}

export async function startApp() {
  imitatePhone();
  const graphics = createDevGraphics();
  const fakes = await createFakes(graphics);
  const database = createDevDatabase();
  persistPermission(fakes.photoLibrary);

  window.controls = createControls(fakes, database);
  fakes.photoLibrary.subscribe(notifyDesktopFrame);
  fakes.device.isRotationAllowed.subscribe(notifyDesktopFrame);
  notifyDesktopFrame();
  await window.setUpApp?.();

  const services: Services = {
    ...fakes,
    createId: randomUUID,
    graphics,
    openStorage: database.openStorage,
    settingsStorage: asyncSettingsStorage,
  };
  registerRootComponent(() => <App services={services} />);
}
