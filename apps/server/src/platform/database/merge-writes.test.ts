import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergeWrites } from './merge-writes';

const bulkSql = { for: (shape) => JSON.stringify(shape) };

/** Applies one row of a statement to a plain map of rows. */
function apply(store, verb, table, { id, ...values }) {
  const key = `${table} ${id}`;
  if (verb === 'delete') store.delete(key);
  else if (verb === 'insert') store.set(key, values);
  else if (store.has(key)) store.set(key, { ...store.get(key), ...values });
}

const anyWrite = fc.record({
  verb: fc.constantFrom('insert', 'update', 'delete'),
  table: fc.constantFrom('parents', 'children'),
  row: fc.nat(1),
  column: fc.constantFrom('left', 'right'),
  value: fc.nat(),
});

test('merged writes leave what the same writes would, made one at a time', () => {
  fc.assert(
    fc.property(fc.array(fc.array(anyWrite)), (drafts) => {
      const lists = drafts.map((list, owner) =>
        list.map(({ verb, table, row, column, value }) => {
          const where = { id: `${owner}.${row}` };
          if (verb === 'insert') return { verb, table, values: { ...where, [column]: value } };
          return {
            verb,
            table,
            where,
            values: verb === 'update' ? { [column]: value } : undefined,
          };
        })
      );
      const oneByOne = new Map();
      for (const { verb, table, where, values } of lists.flat()) {
        apply(oneByOne, verb, table, { ...where, ...values });
      }
      const merged = new Map();
      for (const { sql, rows } of mergeWrites(bulkSql, lists)) {
        const { verb, table } = JSON.parse(sql);
        for (const row of rows.values()) apply(merged, verb, table, row);
      }
      expect(merged).toEqual(oneByOne);
    }),
    { seed: 1, numRuns: 300 }
  );
});

test('like commands cost no more statements than one of them', () => {
  const command = (id) => [
    { verb: 'update', table: 'parents', where: { id }, values: { left: 1 } },
    { verb: 'insert', table: 'children', values: { id } },
  ];
  const statements = mergeWrites(bulkSql, [1, 2, 3].map(command));
  expect(statements.map(({ rows }) => rows.size)).toEqual([3, 3]);
});
