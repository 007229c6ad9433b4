import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { globSync } from 'tinyglobby';

const EXPORT_FOLDER = 'apps/mobile/dist';
const SOURCES = ['apps/mobile', 'packages/contract', 'package-lock.json', 'scripts/web-app.ts'];
const NOT_SOURCES = ['**/{node_modules,dist,android,ios,jest}', '**/*.{test.ts,test.tsx,d.ts}'];
/** The two levels above take ten times as long, to save a few percent more. */
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Builds the web app, unless the folder already holds a build of these same sources. */
export async function buildWebApp(folder: string): Promise<void> {
  const stamp = `${folder}.sha256`;
  const sources = hashSources();
  const isBuilt = fs.existsSync(folder) && fs.existsSync(stamp);
  if (isBuilt && fs.readFileSync(stamp, 'utf8') === sources) return;

  console.error('Building the web app. The first time takes a minute or two…');
  execSync('npm run build:web --workspace apps/mobile', {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // This build calls the server that serves it, whatever address a phone build was given.
      EXPO_PUBLIC_API_URL: '',
    },
  });
  for (const stale of [stamp, folder]) fs.rmSync(stale, { recursive: true, force: true });
  fs.cpSync(EXPORT_FOLDER, folder, { recursive: true, filter: (file) => !file.endsWith('.map') });
  await Promise.all(globSync(`${folder}/**/*.{js,css,html,svg,ttf,otf,wasm}`).map(precompress));
  fs.writeFileSync(stamp, sources);
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of globSync(SOURCES, { ignore: NOT_SOURCES }).sort()) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

async function precompress(file: string): Promise<void> {
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI_OPTIONS));
}
