import type { Key } from './keys';

export const MAX_WAITING_COMMANDS = 4096;
/** One member's flood fills this, not the node. */
export const MAX_COMMANDS_PER_KEY = 512;
const MAX_BATCH_KEYS = 256;

/** Hands out batches whose items share no key, first come first served for each key. */
export class KeyQueue<Item extends { keys: ReadonlySet<Key> }> {
  readonly #busy = new Set<Key>();
  readonly #itemsPerKey = new Map<Key, number>();
  #waiting: Item[] = [];

  get length(): number {
    return this.#waiting.length;
  }

  hasRoomFor({ keys }: Pick<Item, 'keys'>): boolean {
    if (this.#waiting.length >= MAX_WAITING_COMMANDS) return false;
    return [...keys].every((key) => (this.#itemsPerKey.get(key) ?? 0) < MAX_COMMANDS_PER_KEY);
  }

  add(item: Item, place: 'first' | 'last'): void {
    if (place === 'first') this.#waiting.unshift(item);
    else this.#waiting.push(item);
    for (const key of item.keys) this.#count(key, +1);
  }

  /** The batch's keys stay busy until it is `release`d. */
  takeBatch(): Item[] {
    const batch: Item[] = [];
    const promised = new Set<Key>();
    let keyCount = 0;
    this.#waiting = this.#waiting.filter((item) => {
      if (keyCount >= MAX_BATCH_KEYS) return true;
      const mustWait = [...item.keys].some((key) => this.#busy.has(key) || promised.has(key));
      // An item that waits keeps its place on all its keys, or later ones could starve it.
      for (const key of item.keys) (mustWait ? promised : this.#busy).add(key);
      if (mustWait) return true;
      batch.push(item);
      keyCount += Math.max(item.keys.size, 1);
      return false;
    });
    return batch;
  }

  release(batch: Item[]): void {
    for (const { keys } of batch) {
      for (const key of keys) {
        this.#busy.delete(key);
        this.#count(key, -1);
      }
    }
  }

  #count(key: Key, change: number): void {
    const count = (this.#itemsPerKey.get(key) ?? 0) + change;
    if (count === 0) this.#itemsPerKey.delete(key);
    else this.#itemsPerKey.set(key, count);
  }
}
