import type { World } from '@wallet/testkit';

import {
  escape,
  rightfulCaller,
  soundInput,
  soundValue,
  toRequest,
  type Input,
  type Operation,
} from '../requests/api';
import type { RawRequest } from '../requests/exchange';
import { soundForm, toOfficeRequest, type OfficeRoute } from '../requests/office';
import type { Scene } from '../requests/scene';
import {
  atEachPlace,
  AWKWARD_TEXTS,
  awkwardText,
  brokenConstraints,
  brokenSchema,
} from './violations';

/** Requests to one route that are wrong in one way. Each is made anew, with a request id of its own. */
export interface Probe {
  what: string;
  variants: (() => RawRequest)[];
}

export interface Probes {
  /** Each must be refused. */
  bad: Probe[];
  /** Free text that may be taken or refused, but must break nothing. */
  awkward: Probe[];
}

const OVERSIZED = JSON.stringify({ padding: 'x'.repeat(40_000) });
const NOT_JSON = ['{', '{"pin":}', "{'pin':1}", '{"amount":NaN}', '\u0000', '{}{}', '\uFEFF{'];
const TOO_DEEP = [17, 10_000].map((depth) => '['.repeat(depth) + ']'.repeat(depth));
const OTHER_TYPES = ['text/plain', 'application/xml', 'multipart/form-data', ';;;'];
const BAD_TOKENS = ['', 'Bearer', 'Bearer a b', 'Basic YTpi', `Bearer ${'ÿ'.repeat(4000)}`];

const probing =
  (route: string) =>
  <Value>(what: string, values: readonly Value[], make: (value: Value) => RawRequest): Probe => ({
    what: `${route}: ${what}`,
    variants: values.map((value) => () => make(value)),
  });

const withHeaders = (request: RawRequest, headers: RawRequest['headers']) => ({
  ...request,
  headers: { ...request.headers, ...headers },
});

/** What can be wrong with a request to any route, even one that takes no input. */
function envelopeProbes(route: string, sound: () => RawRequest): Probe[] {
  const probe = probing(route);
  const ofAny = [
    probe('another method', ['PATCH', 'TRACE'], (method) => ({ ...sound(), method })),
    probe('a broken path', ['%zz', '%00', '/%c0%af'], (tail) => ({
      ...sound(),
      url: sound().url.replace(/\?|$/, `${tail}$&`),
    })),
  ];
  if (sound().method === 'GET') return ofAny;
  return [
    ...ofAny,
    probe('a body too large', [OVERSIZED], (body) => ({ ...sound(), body })),
    probe('another media type', OTHER_TYPES, (type) =>
      withHeaders({ ...sound(), body: sound().body || '{}' }, { 'content-type': type })
    ),
  ];
}

export function probeOperation(world: World, scene: Scene, operation: Operation): Probes {
  const { operationId, parameters, bodySchema, security } = operation;
  const probe = probing(operationId);
  const caller = rightfulCaller(world, scene, operation);
  const sound = () => soundInput(scene, operation);
  const request = (change: Partial<Input> = {}, bodyText?: string) =>
    toRequest(world, operation, { ...sound(), ...change }, caller, bodyText);

  const ofParameters = parameters.flatMap(({ name, schema, required, in: place }) => {
    const missing = required && place !== 'path' ? [{ what: 'missing', values: [undefined] }] : [];
    return [...brokenConstraints(schema, undefined), ...missing].map(({ what, values }) =>
      probe(`${name} ${what}`, values as (string | undefined)[], (value) =>
        request({ parameters: { ...sound().parameters, [name]: value } })
      )
    );
  });
  const ofCredentials = security.map(() =>
    probe('bad credentials', BAD_TOKENS, (token) =>
      withHeaders(request(), { authorization: token, 'webhook-signature': token })
    )
  );
  const bad = [...envelopeProbes(operationId, request), ...ofParameters, ...ofCredentials];
  if (!bodySchema) return { bad, awkward: [] };

  const soundField = soundValue.bind(null, scene, operation);
  const ofBody = (waysAt: typeof brokenSchema) =>
    atEachPlace({ waysAt, soundField }, bodySchema, sound().body).map(({ what, values }) =>
      probe(`body ${what}`, values, (body) => request({ body }))
    );
  const unreadable = probe('body unreadable', [...NOT_JSON, ...TOO_DEEP], (text) =>
    request({}, text)
  );
  return { bad: [...bad, unreadable, ...ofBody(brokenSchema)], awkward: ofBody(awkwardText) };
}

export function probeOfficeRoute(
  world: World,
  scene: Scene,
  route: OfficeRoute,
  cookie: Record<string, string>
): Probes {
  const { method, path } = route;
  const name = `back office ${method} ${path}`;
  const probe = probing(name);
  const request = (form?: [string, string][], otherPath = path) =>
    toOfficeRequest(world, scene, { method, path: otherPath }, cookie, form);
  const fields = Object.keys(soundForm(route) ?? {});
  const typing = (field: string, typed: string[]) =>
    request([
      ...Object.entries(soundForm(route) ?? {}).filter(([other]) => other !== field),
      ...typed.map((text): [string, string] => [field, text]),
    ]);

  const bad = envelopeProbes(name, request);
  if (path.includes(':id')) {
    const at = (id: string) => request(undefined, path.replace(':id', escape(id)));
    const after = (cursor: string) => request(undefined, `${path}?cursor=${escape(cursor)}`);
    bad.push(probe('not an id', AWKWARD_TEXTS, at), probe('not a cursor', AWKWARD_TEXTS, after));
  }
  if (method === 'POST') {
    const origins = [undefined, 'null', 'https://other.example'];
    bad.push(probe('from another site', origins, (origin) => withHeaders(request(), { origin })));
  }
  for (const field of path.startsWith('/acts/') ? fields : []) {
    const wrongly = [[], [''], [' '], ['20', '20'], ['x'.repeat(600)]];
    bad.push(
      probe(`${field} empty, doubled or too long`, wrongly, (typed) => typing(field, typed))
    );
  }
  const awkward = fields.map((field) =>
    probe(`${field} awkward`, AWKWARD_TEXTS, (text) => typing(field, [text]))
  );
  return { bad, awkward };
}
