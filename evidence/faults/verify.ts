import { readAll } from '@wallet/testkit/pages';

import type { Clients, Player } from './cast';
import type { Answer, Entry, Trace } from './journal';

const INCOMING = ['topup', 'transfer_in', 'refund'];

export interface Verdict {
  /** Of the actions whose callers never got an answer, how many had happened. */
  doneUnanswered: number;
  findings: string[];
}

/**
 * Holds the wallet to the journal. What members can read must be exactly the traces of the actions
 * that were acknowledged, and of the unanswered ones that the wallet says were done.
 */
export async function verify(node: Clients, members: Player[], entries: Entry[]): Promise<Verdict> {
  const expected: Trace[] = [];
  const findings: string[] = [];
  let doneUnanswered = 0;
  for (const entry of entries) {
    const outcome = entry.answer ?? (await readOutcome(node, entry));
    if (outcome?.status === 500) findings.push(`${entry.route} was answered with a 500`);
    if (outcome?.status !== 200) continue;
    expected.push(...entry.traces(outcome.body as never));
    if (!entry.answer) doneUnanswered++;
  }

  const found: Trace[] = [];
  for (const member of members) {
    found.push(...(await readTraces(node, member)));
    const { balance } = await node.call('readWallet', { as: member });
    const owed = balanceAfter(expected.filter(({ memberId }) => memberId === member.id));
    if (balance !== owed) findings.push(`${member.id} has ${balance} won instead of ${owed}`);
  }

  const charged = (await node.sandbox.charges()).map(({ amount }) => ({ charge: amount }));
  const loaded = expected.flatMap((trace) =>
    'type' in trace && trace.type === 'topup' ? { charge: trace.amount } : []
  );
  findings.push(...compare([...expected, ...loaded], [...found, ...charged]));
  return { doneUnanswered, findings };
}

async function readOutcome(node: Clients, { request, requestId }: Entry) {
  const { status, body } = await node.send('readOutcome', {
    as: request.as,
    params: { requestId },
  });
  return status === 404 ? undefined : (body as Answer);
}

async function readTraces({ call }: Clients, as: Player): Promise<Trace[]> {
  const memberId = as.id;
  const lines = await readAll((query) => call('listTransactions', { as, query }));
  const traces: Trace[] = lines.map(({ type, amount }) => ({ memberId, type, amount }));
  for (const { id } of await readAll((query) => call('listThreads', { as, query }))) {
    const messages = await readAll((query) => call('listMessages', { as, params: { id }, query }));
    traces.push(...messages.flatMap(({ mine, text }) => (mine ? { memberId, text } : [])));
  }
  return traces;
}

function balanceAfter(traces: Trace[]): number {
  const lines = traces.filter((trace) => 'type' in trace);
  return lines.reduce(
    (sum, { type, amount }) => sum + (INCOMING.includes(type) ? amount : -amount),
    0
  );
}

function compare(expected: object[], found: object[]): string[] {
  const surplus = new Map<string, number>();
  const count = (items: object[], each: number) => {
    for (const key of items.map((item) => JSON.stringify(item))) {
      surplus.set(key, (surplus.get(key) ?? 0) + each);
    }
  };
  count(found, +1);
  count(expected, -1);
  return [...surplus].flatMap(([key, over]) =>
    over === 0 ? [] : `${Math.abs(over)} ${over > 0 ? 'too many' : 'missing'}: ${key}`
  );
}
