import { randomUUID } from 'node:crypto';

import { API_PREFIX, SECOND_MS } from '@wallet/contract';
import { bearerOf, type World } from '@wallet/testkit';
import { Webhook } from 'standardwebhooks';

import type { RawRequest } from './exchange';
import type { Scene } from './scene';

export interface Schema {
  type: string;
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  enum?: string[];
  pattern?: string;
  format?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
}

interface Described {
  operationId: string;
  security: Record<string, unknown>[];
  parameters: { name: string; in: string; required: boolean; schema: Schema }[];
  requestBody?: { content: { 'application/json': { schema: Schema } } };
}

export interface Operation extends Described {
  method: string;
  path: string;
  bodySchema?: Schema;
}

export interface Input {
  parameters: Record<string, string | undefined>;
  body?: unknown;
}

/** The headers by which a caller vouches for a body. */
export type Credentials = (body: string) => Record<string, string>;

/** Every route, as the running server's OpenAPI document gives it. */
export async function readOperations({ call }: World): Promise<Operation[]> {
  const document = (await call('readOpenApi')) as {
    paths: Record<string, Record<string, Described>>;
  };
  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, described]) => ({
      ...described,
      method: method.toUpperCase(),
      path,
      bodySchema: described.requestBody?.content['application/json'].schema,
    }))
  );
}

/** The document cannot say that one field, or another, must be there. */
const NEEDED_BY_OTHERS = ['dayValue', 'code'];

export function soundValue(
  scene: Scene,
  operation: Operation,
  name: string,
  schema: Schema
): unknown {
  const known = scene.values[`${operation.operationId} ${name}`] ?? scene.values[name];
  if (known !== undefined || !schema.properties) return known ?? schema.enum?.[0] ?? schema.minimum;
  const needed = [...(schema.required ?? []), ...NEEDED_BY_OTHERS];
  return Object.fromEntries(
    Object.entries(schema.properties)
      .filter(([field]) => needed.includes(field))
      .map(([field, inner]) => [field, soundValue(scene, operation, field, inner)])
  );
}

/** Input that passes every check of its form, and names the scene's own things. */
export function soundInput(scene: Scene, operation: Operation): Input {
  const { path, parameters, bodySchema } = operation;
  const fixed: Record<string, string | undefined> = {
    path: scene.idAfter[/([^/]+)\/\{/.exec(path)?.[1] ?? ''],
    header: randomUUID(),
  };
  const given = parameters.filter(({ required }) => required);
  return {
    parameters: Object.fromEntries(
      given.map(({ name, in: place }) => [name, fixed[place] ?? String(scene.values[name])])
    ),
    body: bodySchema && soundValue(scene, operation, '', bodySchema),
  };
}

export const asProvider =
  ({ gatewayEnvironment }: World): Credentials =>
  (body) => {
    const [id, sentAt] = [randomUUID(), new Date()];
    const signer = new Webhook(gatewayEnvironment.PROVIDER_CALLBACK_SECRETS ?? '');
    return {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND_MS)),
      'webhook-signature': signer.sign(id, sentAt, body),
    };
  };

export function rightfulCaller(world: World, scene: Scene, { security }: Operation): Credentials {
  const [scheme = {}] = security;
  if ('provider' in scheme) return asProvider(world);
  return () => bearerOf('till' in scheme ? scene.till : scene.owner);
}

/** Unlike `encodeURIComponent`, it takes half a surrogate pair. */
export const escape = (text: string): string =>
  new URLSearchParams([['', text]]).toString().slice(1);

export function toRequest(
  { url }: World,
  operation: Operation,
  { parameters, body }: Input,
  credentials: Credentials,
  bodyText: string | undefined = JSON.stringify(body)
): RawRequest {
  const placed = (place: string) =>
    operation.parameters.flatMap(({ name, in: its }) => {
      const value = parameters[name];
      return its === place && value !== undefined ? [[name, escape(value)] as const] : [];
    });
  const inPath = new Map(placed('path'));
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name: string) => inPath.get(name) ?? '');
  const query = placed('query').map((pair) => pair.join('='));
  return {
    method: operation.method,
    url: `${url}${API_PREFIX}${path}?${query.join('&')}`,
    headers: {
      ...Object.fromEntries(placed('header')),
      ...credentials(bodyText ?? ''),
      'content-type': 'application/json',
    },
    body: bodyText,
  };
}
