import { convertSchema } from '@sodaru/yup-to-json-schema';
import { API_PREFIX, REFUSAL_STATUS, routes, type Access, type Route } from '@wallet/contract';
import type { AnyObjectSchema, AnySchema } from 'yup';

const SECURITY_SCHEMES = {
  session: { type: 'http', scheme: 'bearer', description: 'The token from joining or logging in' },
  till: { type: 'http', scheme: 'bearer', description: "A merchant's till key" },
  provider: {
    type: 'apiKey',
    in: 'header',
    name: 'webhook-signature',
    description: 'A Standard Webhooks signature',
  },
};

const SECURITY: Record<Access, object[]> = {
  anyone: [],
  session: [{ session: [] }],
  member: [{ session: ['unlocked'] }],
  till: [{ till: [] }],
  provider: [{ provider: [] }],
};

const PROBLEM = {
  type: 'object',
  required: ['status', 'code'],
  properties: {
    status: { type: 'integer' },
    code: { enum: Object.keys(REFUSAL_STATUS) },
    field: { type: 'string' },
    reason: { type: 'string' },
  },
};

// The converter gives "any value" an empty list of types, which JSON Schema reads as "no value".
const toJsonSchema = (schema: AnySchema) =>
  JSON.parse(JSON.stringify(convertSchema(schema)), (key, value: unknown) =>
    key === 'type' && Array.isArray(value) && value.length === 0 ? undefined : value
  ) as ReturnType<typeof convertSchema>;

function describeParameters(place: 'path' | 'query', schema?: AnyObjectSchema) {
  const { properties = {}, required = [] } = schema ? toJsonSchema(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function describeOperation(operationId: string, route: Route) {
  const requestId = route.requestId && {
    name: 'Idempotency-Key',
    in: 'header',
    required: route.requestId === 'required',
    schema: { type: 'string', format: 'uuid' },
  };
  const replyType = route === routes.streamEvents ? 'text/event-stream' : 'application/json';
  return {
    operationId,
    summary: route.summary,
    security: SECURITY[route.access],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
      ...(requestId ? [requestId] : []),
    ],
    requestBody: route.body && {
      required: true,
      content: { 'application/json': { schema: toJsonSchema(route.body) } },
    },
    responses: {
      ...(route.reply
        ? {
            200: {
              description: 'Done',
              content: { [replyType]: { schema: toJsonSchema(route.reply) } },
            },
          }
        : { 204: { description: 'Done' } }),
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi() {
  const paths: Record<string, Record<string, ReturnType<typeof describeOperation>>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = describeOperation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Prepaid E Wallet', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: SECURITY_SCHEMES,
      responses: {
        Refusal: {
          description: 'A refusal, with a stable code',
          content: { 'application/problem+json': { schema: PROBLEM } },
        },
      },
    },
  };
}
