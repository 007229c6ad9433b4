import { execSync } from 'node:child_process';
import fs from 'node:fs';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { globSync } from 'tinyglobby';

const EXPORT_FOLDER = 'apps/mobile/dist';
/** The two levels above take ten times as long, to save a few percent more. */
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

export async function buildWebApp(folder: string): Promise<void> {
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
  fs.rmSync(folder, { recursive: true, force: true });
  fs.cpSync(EXPORT_FOLDER, folder, { recursive: true, filter: (file) => !file.endsWith('.map') });
  await Promise.all(globSync(`${folder}/**/*.{js,css,html,svg,ttf,otf,wasm}`).map(precompress));
}

async function precompress(file: string): Promise<void> {
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI_OPTIONS));
}
