import { parseArgs } from 'node:util';

import { deployCluster, deployEmbedded } from './deployments';
import { runTrial } from './trial';

const EMBEDDED_SHARE = 0.15;
const MAX_FAULTS = 2000;
const FINDINGS_SHOWN = 20;

const { values } = parseArgs({
  options: { faults: { type: 'string', default: '200' }, seed: { type: 'string', default: '1' } },
});
const total = Number(values.faults);
if (!Number.isInteger(total) || total < 1 || total > MAX_FAULTS) {
  console.error(`--faults must be a whole number from 1 to ${MAX_FAULTS}.`);
  process.exit(1);
}
// Leaving by `exit` takes the nodes and the databases along.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

const injected: Record<string, number> = {};
let injectedInAll = 0;
function onFault(name: string, acknowledged: number): void {
  injected[name] = (injected[name] ?? 0) + 1;
  console.log(`${++injectedInAll}/${total} ${name}; ${acknowledged} actions acknowledged`);
}

const embeddedFaults = Math.floor(total * EMBEDDED_SHARE);
const TRIALS = {
  'two nodes': { deploy: deployCluster, faults: total - embeddedFaults },
  embedded: { deploy: deployEmbedded, faults: embeddedFaults },
};

const results: Record<string, object> = {};
for (const [name, trial] of Object.entries(TRIALS)) {
  console.log(`Starting: ${name}, seed ${values.seed}`);
  const { journal, doneUnanswered, findings } = await runTrial({
    ...trial,
    seed: values.seed,
    onFault,
  });
  const { entries, acknowledged } = journal;
  const unanswered = entries.filter(({ answer }) => !answer).length;
  results[name] = {
    acknowledged,
    refused: entries.length - acknowledged - unanswered,
    'sent again': entries.filter(({ tries }) => tries > 1).length,
    'unanswered, whole': doneUnanswered,
    'unanswered, absent': unanswered - doneUnanswered,
    findings: findings.length,
  };
  for (const finding of findings.slice(0, FINDINGS_SHOWN)) console.error(finding);
  if (findings.length > 0) process.exitCode = 1;
}

console.table(injected);
console.table(results);
console.log(process.exitCode ? 'FAILED' : 'Nothing was lost or repeated, and the audit is clean.');
