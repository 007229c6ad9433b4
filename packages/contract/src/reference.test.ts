import fs from 'node:fs';
import path from 'node:path';

import { format } from 'prettier';
import { expect, test } from 'vitest';

import { REFUSAL_STATUS } from './refusals';
import { routes } from './routes';

const PAGE = path.join(import.meta.dirname, '../../../docs/api.md');
const page = fs.readFileSync(PAGE, 'utf8');

const code = (text) => `\`${text}\``;

const fieldsOf = (schema) =>
  Object.entries(schema?.describe().fields ?? {}).map(([name, field]) =>
    code(field.optional ? `${name}?` : name)
  );

const routeRows = Object.values(routes).map((route) => [
  code(`${route.method} ${route.path}`),
  route.access,
  route.requestId ?? '',
  fieldsOf(route.body ?? route.query).join(', '),
  route.summary,
]);

/** What a code means is written on the page itself, and carried over. */
const meaningOf = (name) =>
  new RegExp(`^\\| ${code(name)} *\\| \\d+ *\\|(.*)\\|$`, 'm').exec(page)?.[1].trim() ?? '';

const refusalRows = Object.entries(REFUSAL_STATUS).map(([name, status]) => [
  code(name),
  status,
  meaningOf(name),
]);

/** Replaces the rows of the table whose first column has this heading. */
const withRows = (text, heading, rows) =>
  text.replace(
    new RegExp(`(^\\| ${heading} +\\|.*\\n.*\\n)(\\|.*\\n)*`, 'm'),
    (_, head) => head + rows.map((cells) => `| ${cells.join(' | ')} |\n`).join('')
  );

test('the API reference lists the routes and refusals of the contract', async () => {
  const current = withRows(withRows(page, 'Route', routeRows), 'Code', refusalRows);
  for (const [first] of [...routeRows, ...refusalRows]) expect(current).toContain(`| ${first} |`);
  await expect(await format(current, { parser: 'markdown' })).toMatchFileSnapshot(PAGE);
});

test('the API reference says what each refusal means', () => {
  expect(Object.keys(REFUSAL_STATUS).filter((name) => !meaningOf(name))).toEqual([]);
});
