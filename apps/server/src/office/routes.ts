import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { problemOf } from '../platform/http/problems';
import { Refusal, refuse } from '../platform/refusal';
import type { Services } from '../services';
import { ACTS } from './acts';
import { serveAct } from './acts/serve';
import { createDesk } from './desk';
import { complaintOf } from './html/complaints';
import { alarm } from './html/form';
import { sendPage } from './html/layout';
import { buttons, link } from './html/parts';
import { STYLE } from './html/style';
import { serveAuditTrail } from './pages/audit-trail';
import { serveCases } from './pages/cases';
import { serveMember } from './pages/member';
import { servePartners } from './pages/partners';
import { serveSearch } from './pages/search';
import { mountSessions } from './sessions';

const PAGES = [serveSearch, serveMember, serveCases, servePartners, serveAuditTrail];

/** Browsers say where a form was posted from, and no page can make them lie. */
function isFromOwnPage({ headers, host }: FastifyRequest): boolean {
  const site = headers['sec-fetch-site'];
  return site ? site === 'same-origin' : headers.origin?.split('://')[1] === host;
}

export async function mountOffice(http: FastifyInstance, services: Services): Promise<void> {
  http.removeAllContentTypeParsers();
  await http.register(formBody);
  await http.register(cookie);

  http.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    const isForged = request.method === 'POST' && !isFromOwnPage(request);
    done(isForged ? new Refusal('unauthorized') : undefined);
  });
  http.setNotFoundHandler(() => refuse('not_found'));
  http.setErrorHandler((err, request, reply) => {
    const problem = problemOf(err);
    if (problem.status >= 500) request.log.error({ err }, 'back office failed');
    const content = [alarm(complaintOf(problem).words), buttons(link('/', 'Back to the start'))];
    return sendPage(reply.code(problem.status), { title: 'That did not work', content });
  });

  http.get('/', (_, reply) => reply.redirect('/members', 303));
  http.get('/office.css', (_, reply) => reply.type('text/css').send(STYLE));
  mountSessions(http, services);

  const desk = createDesk(http, services);
  for (const serve of PAGES) serve(desk, services);
  for (const act of ACTS) serveAct(desk, services, act);
}
