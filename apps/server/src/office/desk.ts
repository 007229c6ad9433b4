import { idField, shape, stringField } from '@wallet/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { validate } from '../platform/http/validate';
import type { Services } from '../services';
import { typedInto, type Typed } from './html/form';
import { sendPage, type Page } from './html/layout';
import { confirmation } from './html/parts';
import { operatorOf, type Operator } from './sessions';

/** A request by a logged-in operator. Its address holds ids and nothing personal. */
export interface Visit {
  operator: Operator;
  /** The path's `:id`, or empty. */
  id: string;
  cursor: string | undefined;
  typed: Typed;
  reply: FastifyReply;
}

/** A page to show, or where to go now that an act is done. */
export type Outcome = Page | { donePath: string };

/** Adds a route that only operators can reach. */
export type Desk = (
  method: 'GET' | 'POST',
  url: string,
  handle: (visit: Visit) => Outcome | Promise<Outcome>
) => void;

const paramsSchema = shape({ id: idField() });
const querySchema = shape({ cursor: idField(), done: stringField<string>() });

export const createDesk =
  (http: FastifyInstance, services: Services): Desk =>
  (method, url, handle) =>
    http.route({
      method,
      url,
      async handler(request, reply) {
        const operator = await operatorOf(services, request);
        if (!operator) return reply.redirect('/login', 303);

        const { id = '' } = validate(paramsSchema, request.params);
        const { cursor, done } = validate(querySchema, request.query);
        const outcome = await handle({ operator, id, cursor, typed: typedInto(request), reply });
        if ('donePath' in outcome) return reply.redirect(`${outcome.donePath}?done`, 303);

        const said = done !== undefined && confirmation('Done, and written to the audit trail.');
        return sendPage(reply, { ...outcome, content: [said, outcome.content] }, operator.name);
      },
    });
