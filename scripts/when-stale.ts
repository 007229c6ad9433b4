import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { globSync } from 'tinyglobby';

const SHARED_SOURCES = ['packages/contract', 'scripts', 'package.json', 'package-lock.json'];
const NOT_SOURCES = ['**/{node_modules,dist,android,ios,jest}', '**/*.{test.ts,test.tsx,d.ts}'];

/** Builds an output, unless it was last built from these same sources. */
export async function whenStale(output: string, sources: string[], build: () => Promise<void>) {
  const hash = createHash('sha256');
  for (const file of globSync([...SHARED_SOURCES, ...sources], { ignore: NOT_SOURCES }).sort()) {
    hash.update(file).update(fs.readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = `${output}.sha256`;
  if ([output, stamp].every(fs.existsSync) && fs.readFileSync(stamp, 'utf8') === digest) return;

  fs.rmSync(stamp, { force: true });
  await build();
  fs.writeFileSync(stamp, digest);
}
