import { bundle } from './bundle';
import { writeLicences } from './licences';
import { buildWebApp } from './web-app';
import { whenStale } from './when-stale';

const COMMAND = 'dist/cli.js';
const WEB_APP = 'dist/web';

await whenStale(COMMAND, ['apps/cli', 'apps/server', 'apps/sandbox'], async () => {
  writeLicences(await bundle('apps/cli/src/main.ts', COMMAND), 'dist/THIRD-PARTY-LICENSES.txt');
});
if (!process.argv.includes('--without-app')) {
  await whenStale(WEB_APP, ['apps/mobile'], () => buildWebApp(WEB_APP));
}
