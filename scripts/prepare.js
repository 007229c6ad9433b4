// npm runs `prepare` when it packs this folder or installs it from git, and those need the build.
// It also runs it after installing the checkout's own dependencies, which should not wait for one.
import { execSync } from 'node:child_process';
import fs from 'node:fs';

const { npm_command, npm_config_global, npm_config_local_prefix = '.' } = process.env;
const isOwnInstall =
  !['pack', 'publish'].includes(npm_command) &&
  npm_config_global !== 'true' &&
  fs.realpathSync(npm_config_local_prefix) === process.cwd();

// What `npm pack` prints is the file's name and nothing else.
if (!isOwnInstall) execSync('npm run build', { stdio: ['ignore', process.stderr, process.stderr] });
