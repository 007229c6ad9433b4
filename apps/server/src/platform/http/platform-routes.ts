import { routes } from '@wallet/contract';

import type { Platform } from '../platform';
import type { Api } from './api';
import { serveEventStreams } from './event-streams';
import { describeApi } from './openapi';

export function mountPlatform(api: Api, platform: Platform): void {
  api.handle(routes.readHealth, async () => {
    await platform.driver.query('select 1');
    return { status: 'ok' as const };
  });

  let document: object | undefined;
  api.handle(routes.readOpenApi, () => (document ??= describeApi()));

  serveEventStreams(api, platform);
}
