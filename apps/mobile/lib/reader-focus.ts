import { AccessibilityInfo, type View } from 'react-native';

/** As a `ref`, takes a screen reader to the view when it appears. */
export function drawReaderFocus(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
