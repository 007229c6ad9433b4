import type { FastifyInstance } from 'fastify';

import type { Services } from '../services';

export async function mountOffice(_http: FastifyInstance, _services: Services): Promise<void> {}
