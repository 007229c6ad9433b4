// npm runs `prepare` when it packs this folder or installs it from git, and those need the build.
// It also runs it after installing the checkout's own dependencies, which should not wait for one.
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const { npm_command, npm_config_local_prefix = '.', npm_package_name } = process.env;
const isGlobal = process.env.npm_config_global === 'true';
const isPacking = ['pack', 'publish'].includes(npm_command);
const isForAnotherProject = fs.realpathSync(npm_config_local_prefix) !== process.cwd();
// From git, npm first installs in a temporary clone, and then calls again to pack it.
const isInstallingInClone = Boolean(process.env._PACOTE_NO_PREPARE_);

/** With --global, that first install links the clone in where the package belongs, and it would dangle. */
function undoGlobalLink() {
  const folder = path.join(execSync('npm root', { encoding: 'utf8' }).trim(), npm_package_name);
  if (!fs.lstatSync(folder, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  fs.unlinkSync(folder);
  fs.mkdirSync(folder);
}

if (isGlobal && isInstallingInClone) undoGlobalLink();
else if (isGlobal || isPacking || isForAnotherProject) {
  // The last line that `npm pack` prints must be the file's name.
  execSync('npm run build --global=false', { stdio: ['ignore', process.stderr, process.stderr] });
}
