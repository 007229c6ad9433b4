import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@wallet/contract';
import type { FastifyInstance } from 'fastify';

import { refuse } from '../refusal';

const NAMED_BY_CONTENT = /[.-][\da-f]{32}(@\dx)?\.\w+(\.(gz|br))?$/;

/** Serves the built web app, and its one page for every address that the app routes itself. */
export async function serveWebApp(http: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await http.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) => {
        response.setHeader(
          'cache-control',
          NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'
        );
      },
    });
  }
  http.setNotFoundHandler(({ method, url, headers }, reply) => {
    const wantsPage = method === 'GET' && headers.accept?.includes('text/html');
    if (!root || !wantsPage || url.startsWith(API_PREFIX)) refuse('not_found');
    return reply.sendFile('index.html');
  });
}
