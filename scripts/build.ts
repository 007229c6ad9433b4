import { bundle } from './bundle';
import { buildWebApp } from './web-app';
import { writeLicences } from './licences';

const bundled = await bundle('apps/cli/src/main.ts', 'dist/cli.js');
writeLicences(bundled, 'dist/THIRD-PARTY-LICENSES.txt');
if (!process.argv.includes('--without-app')) await buildWebApp('dist/web');
