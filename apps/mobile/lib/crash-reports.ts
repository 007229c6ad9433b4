import { recordCrash, recordUncaught } from './crashlytics';

export type CrashCode = 'render' | 'uncaught' | 'unexpected' | 'keystore';

const STACK_FRAME = /^\s*at .+:\d+:\d+\)?$/;

/** An error with only a code and the stack's frames. A message may quote anything, so it goes. */
export function anonymised(code: CrashCode, error: unknown): Error {
  const trace = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = trace.split('\n').filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(code), { stack: [`Error: ${code}`, ...frames].join('\n') });
}

export const reportCrash = (code: CrashCode, error: unknown): void =>
  recordCrash(anonymised(code, error));

export const startCrashReports = (): void =>
  recordUncaught((error) => anonymised('uncaught', error));
