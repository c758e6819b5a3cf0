import type { FakeLibraryState } from '../fakes/createFakePhotoLibrary';
import { DESKTOP_MARKUP } from './desktopMarkup';

/** The app dispatches it on this window when it starts and when it changes a switch's state. */
export const CONTROLS_CHANGE_EVENT = 'controlschange';

/** Shows the app in an iframe, where window size, portals and rotation behave as on a phone. */
export function showDesktopFrame() {
  document.body.innerHTML = DESKTOP_MARKUP;
  const phone = document.querySelector('iframe')!;
  const form = document.querySelector('form')!;
  const permissionSelect = document.querySelector('select')!;
  const getControls = () => phone.contentWindow?.controls;

  function applySwitches() {
    const controls = getControls();
    if (!controls) return;
    const switches = new FormData(form);
    controls.setOnline(!switches.has('offline'));
    controls.setStorageFull(switches.has('storageFull'));
    controls.setForeground(!switches.has('background'));
    permissionSelect.value = controls.getLibraryState().permission;
    phone.classList.toggle('background', switches.has('background'));
    phone.classList.toggle('sideways', switches.has('sideways') && controls.isRotationAllowed());
    fitPhone();
  }

  function fitPhone() {
    const scale = Math.min(1, window.innerHeight / (phone.offsetHeight + 32));
    phone.style.transform = `scale(${scale})`;
  }

  permissionSelect.addEventListener('change', () =>
    getControls()?.setPermission(permissionSelect.value as FakeLibraryState['permission']),
  );
  form.addEventListener('change', applySwitches);
  window.addEventListener(CONTROLS_CHANGE_EVENT, applySwitches);
  window.addEventListener('resize', fitPhone);
  fitPhone();
}
