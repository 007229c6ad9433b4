import { hash } from 'node:crypto';

/** Choices that a seed repeats. */
export class Dice {
  #throws = 0;

  constructor(private readonly seed: string) {}

  /** Both ends are included. */
  between(min: number, max: number): number {
    const bits = hash('sha256', `${this.seed}:${this.#throws++}`, 'buffer').readUInt32BE();
    return min + (bits % (max - min + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = items[this.between(0, items.length - 1)];
    if (item === undefined) throw new Error('There is nothing to pick from');
    return item;
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    const left = [...items];
    return items.flatMap(() => left.splice(this.between(0, left.length - 1), 1));
  }
}
