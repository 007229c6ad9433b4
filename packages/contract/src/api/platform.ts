import { mixed } from 'yup';

import { choiceField, shape } from '../fields';
import { liveEventSchema } from '../live-event';
import { defineRoutes } from '../route';

export const platformRefusals = {
  invalid_input: 400,
  unauthorized: 401,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  overloaded: 503,
  unavailable: 503,
} as const;

export const platformRoutes = defineRoutes({
  readHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the node is listening and reaches its database',
    access: 'anyone',
    reply: shape({ status: choiceField(['ok']).required() }),
  },
  readOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI document',
    access: 'anyone',
    reply: mixed().required(),
  },
  streamEvents: {
    method: 'GET',
    path: '/events',
    summary: 'Server-sent events that say what changed',
    access: 'session',
    reply: liveEventSchema,
  },
});
