const PHONE_STYLES = `
  /* A double tap or a drag selects no label. */
  body { user-select: none; }
  /* A multi-line field grows with its text. */
  textarea { field-sizing: content; }
  /* Focus cannot scroll to the part of a sheet that is below the window. */
  [role='dialog'] > div { overflow: clip !important; }
  /* A covered screen keeps its layout, and so its lists keep their scroll offset. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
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
