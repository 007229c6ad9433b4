import path from 'node:path';

import { seoulDate } from '@wallet/contract';
import { freshPhone, useWorld } from '@wallet/testkit';
import { findCamaraSpecs } from '@wallet/testkit/programs';
import addFormats from 'ajv-formats';
import { OpenAPIBackend } from 'openapi-backend';
import { describe, expect, test, vi } from 'vitest';

const specs = findCamaraSpecs();

describe.skipIf(!specs)("by CAMARA's own definitions", () => {
  const world = useWorld();

  /** Asks the sandbox every question about every kind of line, and records what one API carried. */
  async function recordExchanges(api) {
    const exchanges = [];
    const realFetch = fetch;
    const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
      const response = await realFetch(url, request);
      if (url.includes(`/${api}/`)) exchanges.push({ url, request, response: response.clone() });
      return response;
    });
    const { carrier } = world.services.gateways;
    const line = await world.sandbox.addLine({ name: 'JANE DOE' });
    const uncheckable = await world.sandbox.addLine({ checkable: false });
    for (const phone of [line.phone, uncheckable.phone, freshPhone()]) {
      await carrier.match({ phone, spellings: ['제인 도', 'JANE DOE'], birthDate: line.birthDate });
      await carrier.simChangedWithin(phone, 72);
      await carrier.recycledSince(phone, seoulDate(await world.sandbox.now()));
    }
    spy.mockRestore();
    return exchanges;
  }

  test.each([
    ['kyc-match', { birthdate: '1990.1.5' }, [200, 400, 401, 403, 422]],
    ['sim-swap', { maxAge: 2401 }, [200, 400, 401, 404, 422]],
    ['number-recycling', { specifiedDate: 'today' }, [200, 400, 401, 404, 422]],
  ])("our %s requests and the sandbox's replies are valid", async (api, wrongBody, statuses) => {
    const definition = await new OpenAPIBackend({
      definition: path.join(specs, `${api}.yaml`),
      strict: true,
      customizeAjv: addFormats,
    }).init();
    const root = definition.definition.servers[0].url.replace('{apiRoot}', '');
    const faultsIn = (url, { method, headers, body }) =>
      definition.validateRequest({
        method,
        headers,
        path: url.split(root)[1],
        body: JSON.parse(body),
      }).errors;

    const exchanges = await recordExchanges(api);
    for (const { url, request } of exchanges) expect(faultsIn(url, request)).toBeNull();

    // The same request gone wrong in three ways, which the validator or the sandbox must notice.
    const { url, request } = exchanges.find(({ response }) => response.ok);
    const wrong = { ...request, signal: undefined, body: JSON.stringify(wrongBody) };
    expect(faultsIn(url, wrong)).not.toBeNull();
    const responses = [
      ...exchanges.map(({ response }) => response),
      await fetch(url, wrong),
      await fetch(url, { ...wrong, headers: { ...request.headers, authorization: 'Bearer old' } }),
      await fetch(url, { ...wrong, body: JSON.stringify({ phoneNumber: freshPhone() }) }),
    ];

    const operation = definition.matchOperation({
      method: 'POST',
      path: url.split(root)[1],
      headers: {},
    });
    for (const response of responses) {
      expect(
        definition.validateResponse(await response.json(), operation, response.status).errors
      ).toBeNull();
      expect(response.headers.get('x-correlator')).toBeTruthy();
    }
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set(statuses));
    const swappedTypes = { nameMatch: true, swapped: 'false', phoneNumberRecycled: 'false' };
    expect(definition.validateResponse(swappedTypes, operation, 200).errors).not.toBeNull();
  });
});
