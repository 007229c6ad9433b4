// Crashlytics has no web SDK, and the web app calls no other host.
export function recordCrash(): void {}

export function recordUncaught(): void {}
