import { colors } from '@/styles/colors';

export const DESKTOP_MARKUP = `
<style>
  body {
    display: flex; align-items: center; justify-content: safe center; gap: 48px; margin: 0; overflow-x: auto;
    background: ${colors.track}; color: ${colors.text}; font: 500 14px system-ui, sans-serif;
  }
  iframe {
    flex: none; width: 390px; height: 844px; border: 10px solid ${colors.backgroundDark};
    border-radius: 34px; background: ${colors.background}; box-shadow: 0 24px 64px ${colors.scrim};
  }
  iframe.sideways { width: 844px; height: 390px; }
  iframe.background { filter: blur(4px) brightness(0.6); pointer-events: none; }
  form { flex: none; width: 232px; padding: 24px; border-radius: 24px; background: ${colors.background}; }
  h1 { margin: 0 0 12px; font-size: 17px; font-weight: 800; }
  label { display: flex; align-items: center; justify-content: space-between; gap: 12px; min-height: 44px; cursor: pointer; }
  small { display: block; color: ${colors.textTertiary}; font-size: 12px; }
  input { width: 18px; height: 18px; margin: 0; accent-color: ${colors.accent}; }
  select { padding: 8px; border: 0; border-radius: 10px; background: ${colors.control}; font: inherit; }
</style>
<iframe title="Milereel" src="/"></iframe>
<form>
  <h1>Simulate</h1>
  <label><span>Held sideways<small>Preview and Export rotate</small></span><input type="checkbox" name="sideways"></label>
  <label>Offline<input type="checkbox" name="offline"></label>
  <label>Storage full<input type="checkbox" name="storageFull"></label>
  <label>In the background<input type="checkbox" name="background"></label>
  <label>Photos
    <select>
      <option value="notAsked">Not asked</option>
      <option value="full">Full access</option>
      <option value="limited">Limited access</option>
      <option value="denied">Denied</option>
      <option value="locationWithheld">Location withheld</option>
    </select>
  </label>
</form>`;
