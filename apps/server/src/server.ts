import type { FastifyInstance } from 'fastify';

import { FEATURES } from './features';
import type { Gateways } from './gateways';
import { createLedger } from './ledger';
import { migrate } from './migrations';
import { mountOffice } from './office';
import { Api } from './platform/http/api';
import { createHttp } from './platform/http/create-http';
import { listen } from './platform/http/listen';
import { createMonitoring } from './platform/http/monitoring';
import { serveWebApp } from './platform/http/web-app';
import { createPlatform, type PlatformOptions } from './platform/platform';
import type { Services } from './services';

export interface ServerOptions extends PlatformOptions {
  gateways: Gateways;
}

export interface WalletServer {
  services: Services;
  /** Starts the jobs and opens the ports, the API's last, so that a healthy node is a whole one. */
  listen(): Promise<{ url: string; officeUrl: string; monitoringUrl?: string }>;
  /** Finishes what is under way. The driver and the gateways are left to whoever opened them. */
  close(): Promise<void>;
}

/** One node: the API, the web app, the back office and the job worker. */
export async function createServer({ gateways, ...options }: ServerOptions): Promise<WalletServer> {
  await migrate(options.driver);
  const platform = await createPlatform(options);
  const services: Services = { ...platform, ...createLedger(platform), gateways };
  const { settings, jobs, sweeper } = services;
  const { host, privateHost = '127.0.0.1', port, officePort, monitoringPort } = settings;

  const api = new Api(createHttp(services), services.clock);
  const monitoring =
    monitoringPort === undefined
      ? undefined
      : { http: createMonitoring(api.http, services), port: monitoringPort };
  for (const mount of FEATURES) mount(api, services);
  await serveWebApp(api.http, settings.webRoot);

  const office = createHttp(services);
  await mountOffice(office, services);

  const listenPrivately = (http: FastifyInstance, port: number, setting: string) =>
    listen(http, { host: privateHost, port, setting });

  return {
    services,
    async listen() {
      const monitoringUrl =
        monitoring && (await listenPrivately(monitoring.http, monitoring.port, 'MONITORING_PORT'));
      const officeUrl = await listenPrivately(office, officePort, 'OFFICE_PORT');
      const url = await listen(api.http, { host, port, setting: 'PORT' });
      jobs.start();
      sweeper.start();
      return { url, officeUrl, monitoringUrl };
    },
    async close() {
      sweeper.stop();
      await Promise.all([api.http.close(), office.close()]);
      await jobs.stop();
      await monitoring?.http.close();
    },
  };
}
