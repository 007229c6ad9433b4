/** The Tab key then goes on from here, rather than from the top of the page. */
export function drawReaderFocus(element: HTMLElement | null): void {
  if (!element) return;
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}
