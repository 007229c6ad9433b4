import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toParts } from './parts';

const strictly = new TextDecoder('utf-16be', { fatal: true, ignoreBOM: true });

test.each([
  [70, 1],
  [71, 2],
  [134, 2],
  [135, 3],
])('%i syllables take %i parts', (length, count) => {
  expect(toParts('가'.repeat(length), 0)).toHaveLength(count);
});

test('the parts of a long text fit, are numbered, decode alone and join up again', () => {
  const texts = fc.string({
    unit: fc.constantFrom('가', 'a', '₩', '\n', '😀', '𠮷'),
    minLength: 71,
    maxLength: 400,
  });
  fc.assert(
    fc.property(texts, fc.nat(255), (text, reference) => {
      const parts = toParts(text, reference);
      parts.forEach((part, at) => {
        expect(part.length).toBeLessThanOrEqual(140);
        expect([...part.subarray(0, 6)]).toEqual([5, 0, 3, reference, parts.length, at + 1]);
      });
      expect(parts.map((part) => strictly.decode(part.subarray(6))).join('')).toBe(text);
    }),
    { seed: 1 }
  );
});
