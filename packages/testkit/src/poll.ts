import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
/** Far beyond what anything needs, so that only a hang fails on a busy machine. */
const PATIENCE_MS = 30_000;

/** Looks until there is something to see, and resolves with it. */
export async function eventually<Seen>(
  what: string,
  look: () => Promise<Seen | undefined | false> | Seen | undefined | false
): Promise<Seen> {
  const giveUpAtMs = performance.now() + PATIENCE_MS;
  for (;;) {
    const seen = await look();
    if (seen !== undefined && seen !== false) return seen;
    if (performance.now() > giveUpAtMs) throw new Error(`Gave up waiting for ${what}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
