import { randomInt } from 'node:crypto';

export const randomDigits = (length: number): string =>
  Array.from({ length }, () => randomInt(10)).join('');
