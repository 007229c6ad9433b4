import { SECOND_MS } from '@wallet/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Platform } from '../platform';
import { answerError } from './problems';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.5, 2, 10];

export interface Monitored extends Platform {
  runner: { readonly waitingCommands: number };
}

/** What an orchestrator and Prometheus ask of a node, on a port that members never reach. */
export function createMonitoring(api: FastifyInstance, node: Monitored): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(api, registry);
  addGauges(node, registry);

  return Fastify({ forceCloseConnections: true })
    .setErrorHandler(answerError)
    .get('/livez', () => 'ok')
    .get('/readyz', async (_, reply) => {
      if (!api.server.listening) return reply.code(503).send('not listening');
      await node.driver.query('select 1');
      return 'ok';
    })
    .get('/metrics', async (_, reply) =>
      reply.type(registry.contentType).send(await registry.metrics())
    );
}

function timeRequests(api: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'wallet_request_duration_seconds',
    help: 'Time taken to answer, by route pattern and status',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  api.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: statusCode };
    durations.observe(labels, elapsedTime / SECOND_MS);
    done();
  });
}

function addGauges({ runner, jobs, clock }: Monitored, registry: Registry): void {
  const addGauge = (name: string, help: string, read: () => number | Promise<number>) =>
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });
  const secondsLate = (dueAt: Date | null) =>
    dueAt ? Math.max(0, clock.now().getTime() - dueAt.getTime()) / SECOND_MS : 0;

  addGauge('wallet_waiting_commands', 'Commands queued for a commit', () => runner.waitingCommands);
  // The other metrics are needed most when the database is away, so this one must not fail them.
  addGauge('wallet_job_lag_seconds', 'How long the oldest unfinished job has been due', () =>
    jobs.nextDueAt().then(secondsLate, () => NaN)
  );
}
