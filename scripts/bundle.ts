import { build, type Plugin } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

/** The CommonJS packages in an ES module bundle still call `require` for Node's own modules. */
const DEFINE_REQUIRE = `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`;

/**
 * Makes one file of a program, and resolves with the files that went into it. The root's own
 * dependencies ship binaries, so they stay outside and are installed with the package.
 */
export async function bundle(
  entry: string,
  outfile: string,
  plugins: Plugin[] = []
): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
    banner: { js: DEFINE_REQUIRE },
    metafile: true,
    plugins,
  });
  return Object.keys(metafile.inputs);
}
