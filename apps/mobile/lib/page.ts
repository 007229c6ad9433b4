import type { TextInput, View } from 'react-native';

// What a browser needs to be told, and a phone does by itself. See the web twin.

export function describePage(_title: string, _language: string): void {}

export function keepCaret(_input: TextInput | null): void {}

export function listenToKeys(_onKey: (key: string) => void): () => void {
  return () => {};
}

export const pressedBySpace = (_onPress: () => void): object => ({});

export function focusHeading(_screen: View | null): void {}
