import { FEATURES } from './features';
import type { Gateways } from './gateways';
import { createLedger } from './ledger';
import { migrate } from './migrations';
import { mountOffice } from './office';
import { Api } from './platform/http/api';
import { createHttp } from './platform/http/create-http';
import { listen } from './platform/http/listen';
import { serveWebApp } from './platform/http/web-app';
import { createPlatform, type PlatformOptions } from './platform/platform';
import type { Services } from './services';

export interface ServerOptions extends PlatformOptions {
  gateways: Gateways;
}

export interface WalletServer {
  services: Services;
  /** Starts the jobs and opens both ports, the API's last, so that a healthy node is a whole one. */
  listen(): Promise<{ url: string; officeUrl: string }>;
  /** Finishes what is under way. The driver and the gateways are left to whoever opened them. */
  close(): Promise<void>;
}

/** One node: the API, the web app, the back office and the job worker. */
export async function createServer({ gateways, ...options }: ServerOptions): Promise<WalletServer> {
  await migrate(options.driver);
  const platform = await createPlatform(options);
  const services: Services = { ...platform, ...createLedger(platform), gateways };
  const { settings, jobs, sweeper } = services;

  const api = new Api(createHttp(services), services.clock);
  for (const mount of FEATURES) mount(api, services);
  await serveWebApp(api.http, settings.webRoot);

  const office = createHttp(services);
  await mountOffice(office, services);

  return {
    services,
    async listen() {
      const { host, port, officePort } = settings;
      const officeUrl = await listen(office, { host, port: officePort, setting: 'OFFICE_PORT' });
      const url = await listen(api.http, { host, port, setting: 'PORT' });
      jobs.start();
      sweeper.start();
      return { url, officeUrl };
    },
    async close() {
      sweeper.stop();
      await Promise.all([api.http.close(), office.close()]);
      await jobs.stop();
    },
  };
}
