import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BulkSql } from './bulk-sql';
import { mergeWrites } from './merge-writes';

const types = { id: 'text', left: 'integer', right: 'integer' };
const bulkSql = await BulkSql.describe({
  query: async () => ({ rows: ['parents', 'children'].map((name) => ({ name, types })) }),
});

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
      for (const { statement, rows } of mergeWrites(bulkSql, lists)) {
        const { verb, sql, where, named } = statement;
        const [table] = /parents|children/.exec(sql);
        for (const cells of rows) {
          const row = [...where, ...named].map(({ field }, at) => [field, cells[at]]);
          apply(merged, verb, table, Object.fromEntries(row));
        }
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
  expect(statements.map(({ rows }) => rows.length)).toEqual([3, 3]);
});

test('commands that differ in one write share their other statements', () => {
  const command = (id, first) => [first, { verb: 'insert', table: 'children', values: { id } }];
  const statements = mergeWrites(bulkSql, [
    command(1, { verb: 'update', table: 'parents', where: { id: 1 }, values: { left: 1 } }),
    command(2, { verb: 'insert', table: 'parents', values: { id: 2 } }),
  ]);
  expect(statements.map(({ rows }) => rows.length)).toEqual([1, 1, 2]);
});
