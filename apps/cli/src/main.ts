#!/usr/bin/env node
import fs from 'node:fs';
import path from 'node:path';

import {
  addOperator,
  audit,
  describeFinding,
  migrate,
  removeOperator,
  StartError,
  type Driver,
} from '@wallet/server';
import { program } from 'commander';
import { object, string } from 'yup';

import manifest from '../../../package.json' with { type: 'json' };
import { placeOf, requireBooks, withDatabase } from './database';
import { readEnvironment, secureDatabaseUrl } from './environment';
import { newKey, rekey } from './keys';
import { startLocal, type LocalOptions } from './local';
import { startProduction } from './production';
import { serveUntilStopped } from './shutdown';
import { welcome } from './welcome';

// The build puts the web app beside this file.
const webRoot = [path.join(import.meta.dirname, 'web')].find((folder) => fs.existsSync(folder));

async function serveLocally(options: LocalOptions): Promise<void> {
  const local = await startLocal(process.env, options);
  serveUntilStopped(local);
  console.log(welcome(local));
}

function onDatabase<Result>(task: (driver: Driver) => Promise<Result>): Promise<Result> {
  const schema = object({ DATABASE_URL: secureDatabaseUrl(), DATA_DIR: string() });
  return withDatabase(placeOf(readEnvironment(schema, process.env)), task);
}

const onMigratedDatabase = <Result>(task: (driver: Driver) => Promise<Result>) =>
  onDatabase((driver) => migrate(driver).then(() => task(driver)));

program
  .name(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError()
  .addHelpText(
    'after',
    `
Settings come from the environment: PORT (4000), OFFICE_PORT (4001), SANDBOX_PORT (4002),
and DATABASE_URL or DATA_DIR. The rest are in
${path.join(import.meta.dirname, '../docs/running.md')}`
  );

program
  .command('start')
  .description('serve the app, API, back office and sandbox, with play money (the default)')
  .action(() => serveLocally({ webRoot }));

program
  .command('stand-in')
  .description('the same without the app, and in memory unless DATABASE_URL is set')
  .action(() => serveLocally({ inMemory: true }));

program
  .command('production')
  .description("run one node on the issuer's own database and gateways")
  .action(async () => serveUntilStopped(await startProduction(process.env, webRoot)));

program
  .command('migrate')
  .description('bring the database up to date')
  .action(async () => {
    const ran = await onDatabase(migrate);
    console.log([...ran.map((name) => `Ran ${name}`), 'The database is up to date.'].join('\n'));
  });

program
  .command('audit')
  .description('recompute the books from their entries, and exit with 1 if a rule is broken')
  .action(async () => {
    const findings = await onDatabase((driver) => requireBooks(driver).then(() => audit(driver)));
    console.log(findings.map(describeFinding).join('\n') || 'The audit is clean.');
    process.exitCode = findings.length > 0 ? 1 : 0;
  });

program
  .command('add-operator <name>')
  .description('add a back-office login, or give one a new password')
  .action(async (name: string) => {
    const password = await onMigratedDatabase((driver) => addOperator(driver, name));
    console.log(`Operator: ${name}\nPassword: ${password}`);
  });

program
  .command('remove-operator <name>')
  .description('end a back-office login')
  .action(async (name: string) => {
    await onMigratedDatabase((driver) => removeOperator(driver, name));
    console.log(`${name} can no longer log in.`);
  });

program
  .command('new-key')
  .description('print a new key for WALLET_KEYS')
  .action(() => console.log(newKey()));

program
  .command('rekey')
  .description('move stored secrets to the first of WALLET_KEYS, and count those under each key')
  .action(async () => {
    const counts = await onMigratedDatabase((driver) => rekey(driver, process.env));
    for (const { version, secrets } of counts)
      console.log(`Secrets under key ${version}: ${secrets}`);
  });

// Commander's own default command would take a mistyped command for its argument.
const [command = 'start', ...rest] = process.argv.slice(2);
await program.parseAsync([command, ...rest], { from: 'user' }).catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
