import { Validator } from '@seriousme/openapi-schema-validator';
import { routes } from '@wallet/contract';
import { expect, test } from 'vitest';

import { describeApi } from './openapi';

const asServed = () => JSON.parse(JSON.stringify(describeApi()));

test('an outside validator accepts the document as OpenAPI 3.1', async () => {
  const validator = new Validator();
  expect(await validator.validate(asServed())).toEqual({ valid: true });
  expect(validator.version).toBe('3.1');
});

test('that validator refuses a path parameter that is optional', async () => {
  const document = asServed();
  document.paths['/threads/{id}'].get.parameters[0].required = false;
  expect(await new Validator().validate(document)).toMatchObject({ valid: false });
});

test('each route is an operation of its own, which declares what its path names', () => {
  const names = [];
  for (const [path, operations] of Object.entries(asServed().paths)) {
    for (const { operationId, parameters } of Object.values(operations)) {
      names.push(operationId);
      const declared = parameters.filter((one) => one.in === 'path').map(({ name }) => `{${name}}`);
      expect(declared, operationId).toEqual(path.match(/{\w+}/g) ?? []);
    }
  }
  expect(names.sort()).toEqual(Object.keys(routes).sort());
});
