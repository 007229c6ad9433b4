import type { App } from './app';

/** A main path runs on both, which covers each language and the narrowest and widest screens. */
export const PHONES = [
  { language: 'ko', viewport: { width: 430, height: 932 } },
  { language: 'en', viewport: { width: 320, height: 640 } },
] as const;

/** Holds the screen to axe, and saves its picture at the size that it has. */
export async function inspect(app: App, name: string) {
  await app.expectAccessible();
  await app.screenshot(name);
}
