import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { addOperator } from '@wallet/server';

import type { World } from './world';

type Fields = Record<string, string>;

/** A browser at the back office, as far as its server can tell. It follows no redirect. */
export function officeBrowser({ officeUrl }: Pick<World, 'officeUrl'>) {
  let cookie = '';

  /** Gets a page, or posts a form if there are fields. */
  async function open(path: string, fields?: Fields, headers: Fields = { origin: officeUrl }) {
    const response = await fetch(officeUrl + path, {
      method: fields ? 'POST' : 'GET',
      headers: { cookie, ...headers },
      body: fields && new URLSearchParams(fields),
      redirect: 'manual',
    });
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    return { status: response.status, headers: response.headers, page: await response.text() };
  }

  /** Posts an act's form, such as `lift_pin_lock` with a member's id, and resolves with any answer. */
  const submit = (act: string, id?: string, fields: Fields = {}) =>
    open(id ? `/acts/${act}/${id}` : `/acts/${act}`, {
      formId: randomUUID(),
      reason: 'For a test',
      ...fields,
    });

  /** Like `submit`, but a refusal rejects. */
  async function act(...form: Parameters<typeof submit>) {
    const { status, headers, page } = await submit(...form);
    assert.notEqual(headers.get('location'), '/login', "The operator's session has ended");
    assert.ok(status < 400, `${form[0]} was refused: ${/role="alert">([^<]*)/.exec(page)?.[1]}`);
    return page;
  }

  return { open, submit, act };
}

/** A new operator, logged in for the next 8 hours of the world's clock. */
export async function logInOperator(world: Pick<World, 'officeUrl' | 'services'>) {
  const name = `operator-${randomUUID().slice(0, 8)}`;
  const password = await addOperator(world.services.driver, name);
  const browser = officeBrowser(world);
  assert.equal((await browser.open('/login', { name, password })).status, 303);
  return { name, password, ...browser };
}
