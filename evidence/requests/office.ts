import { randomUUID } from 'node:crypto';

import { ACTS } from '@wallet/server/office/acts/index';
import { mountOffice } from '@wallet/server/office/index';
import { createHttp } from '@wallet/server/platform/http/create-http';
import { logInOperator, type World } from '@wallet/testkit';

import type { RawRequest } from './exchange';
import type { Scene } from './scene';

export interface OfficeRoute {
  method: string;
  path: string;
}

/** The back office has no document, so it is mounted once more and watched as it adds its routes. */
export async function listOfficeRoutes({ services }: World): Promise<OfficeRoute[]> {
  const found: OfficeRoute[] = [];
  const http = createHttp(services).addHook('onRoute', ({ method, path }) => {
    if (method !== 'HEAD') found.push({ method: String(method), path });
  });
  await mountOffice(http, services);
  await http.close();
  return found;
}

export async function operatorCookie(world: World): Promise<{ cookie: string }> {
  const { name, password, open } = await logInOperator(world);
  const { headers } = await open('/login', { name, password });
  return { cookie: headers.get('set-cookie')?.split(';')[0] ?? '' };
}

const CHOICES: Record<string, string> = {
  category: 'cafe',
  pointsEligible: 'true',
  active: 'true',
};
const TYPED: Record<string, string> = { ...CHOICES, name: 'someone', reason: 'For a test' };
const FIELDS_OF_PAGES: Record<string, string[]> = {
  '/login': ['name', 'password'],
  '/members': ['sought'],
};

/** Fields that pass every check of their form. A 20 is as good a title as it is a number. */
export function soundForm({ method, path }: OfficeRoute): Record<string, string> | undefined {
  if (method !== 'POST') return undefined;
  const act = ACTS.find(({ name }) => path.split('/')[2] === name);
  const names = act ? ['reason', ...Object.keys(act.fields ?? {})] : (FIELDS_OF_PAGES[path] ?? []);
  const fields = Object.fromEntries(names.map((name) => [name, TYPED[name] ?? '20']));
  return act ? { ...fields, formId: randomUUID() } : fields;
}

export function toOfficeRequest(
  { officeUrl }: World,
  scene: Scene,
  route: OfficeRoute,
  credentials: Record<string, string>,
  form: ConstructorParameters<typeof URLSearchParams>[0] = soundForm(route)
): RawRequest {
  const idAfter = (segment: string) => scene.idAfter[segment] ?? scene.owner.id;
  const path = route.path.replace(/(?<=(\w+)\/):id/, (_, segment: string) => idAfter(segment));
  return {
    method: route.method,
    url: officeUrl + path,
    headers: {
      ...credentials,
      origin: officeUrl,
      'content-type': 'application/x-www-form-urlencoded',
    },
    body: form && new URLSearchParams(form).toString(),
  };
}
