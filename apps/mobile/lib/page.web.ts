/** The title is the app's name on every screen, as a browser keeps titles in its history. */
export function describePage(title: string, language: string): void {
  document.title = title;
  document.documentElement.lang = language;
}

/** Keeps the caret before the same digits when regrouping would throw it to the end. */
export function keepCaret(input: HTMLInputElement | null): void {
  if (!input || input.selectionEnd === null) return;
  const typed = input.value;
  const digitsAfter = typed.slice(input.selectionEnd).replace(/\D/g, '').length;
  queueMicrotask(() => {
    if (digitsAfter === 0 || input.value === typed) return;
    const caret = input.value.search(new RegExp(`(\\D*\\d){${digitsAfter}}$`));
    if (caret >= 0) input.setSelectionRange(caret, caret);
  });
}

/** Hears a hardware keyboard, except while it types into a field. */
export function listenToKeys(onKey: (key: string) => void): () => void {
  const hear = ({ key, target, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent) => {
    const inField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    if (!(inField || repeat || ctrlKey || metaKey || altKey)) onKey(key);
  };
  document.addEventListener('keydown', hear);
  return () => document.removeEventListener('keydown', hear);
}

/** Props that make Space press a tab, radio or checkbox. Only a button does so by itself. */
export const pressedBySpace = (onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

/** Starts a screen reader at a new screen's heading, unless its field or sheet has taken the focus. */
export function focusHeading(screen: HTMLElement | null): void {
  const heading = screen?.querySelector('h1');
  const focused = document.activeElement;
  if (!heading || screen?.contains(focused) || focused?.closest('[aria-modal]')) return;
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}
