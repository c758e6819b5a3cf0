/** A double tap or a drag selects no label, and a multi-line field grows with its text. */
const PHONE_STYLES = `
  body { user-select: none; }
  textarea { field-sizing: content; }
`;

/** As `submitBehavior="blurAndSubmit"` does. */
function blurOnReturn(event: KeyboardEvent) {
  if (event.key !== 'Enter' || !(event.target instanceof HTMLTextAreaElement)) return;
  event.preventDefault();
  event.target.blur();
}

/** As `keyboardShouldPersistTaps` does. A blur would move the button before the click ends. */
function keepFocusOnPress(event: MouseEvent) {
  const isTyping = document.activeElement instanceof HTMLTextAreaElement;
  if (isTyping && (event.target as Element).closest('button')) event.preventDefault();
}

/** Adds the phone behaviour that react-native-web lacks. */
export function imitatePhone(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);
  document.addEventListener('keydown', blurOnReturn, { capture: true });
  document.addEventListener('mousedown', keepFocusOnPress, { capture: true });
}
