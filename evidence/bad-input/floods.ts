import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { RouteName } from '@wallet/contract';
import { atOnce, readEvents, type RouteRequest } from '@wallet/testkit';

import { openClient, outcomeOf } from '../requests/client';
import { endedAs, requireQuick, summarise, timed } from './trial';
import type { Target, Timed, Trial } from './trial';

export const SESSION_RATE_LIMIT = 200;
export const MEMBERS_NEEDED = 1000;

const STREAMS_A_MEMBER = 8;
const WAITING_COMMANDS = 4096;
const COMMANDS_SENT = 6000;
/** Within the system's queue of connections that wait to be accepted. */
const CONNECTIONS_AT_ONCE = 250;
const QUIET_TRANSFERS = 50;
const STALL_SECONDS = 4;

type Send = <Name extends RouteName>(name: Name, request: RouteRequest<Name>) => Promise<Timed>;

/** A busy Node accepts one connection a turn, so they are opened before anything is timed. */
const over =
  (connections: number, trial: (send: Send, target: Target) => Promise<string>): Trial =>
  async (target) => {
    const clients: ReturnType<typeof openClient>[] = [];
    while (clients.length * CONNECTIONS_AT_ONCE < connections) {
      const client = openClient(target.url);
      clients.push(client);
      await atOnce(CONNECTIONS_AT_ONCE, () => client.send('readSupport', {}));
    }
    let sent = 0;
    const send: Send = (name, request) => {
      const client = clients[sent++ % clients.length] ?? assert.fail('No connection is open');
      return timed(client.send(name, request).then(outcomeOf));
    };
    return trial(send, target).finally(() => Promise.all(clients.map(({ close }) => close())));
  };

const pastTheRate = over(SESSION_RATE_LIMIT * 5, async (send, { members }) => {
  const as = members.at(-1);
  const results = await atOnce(SESSION_RATE_LIMIT * 5, () => send('readWallet', { as }));
  requireQuick(endedAs(results, 'rate_limited'));
  return summarise(results);
});

const tooManyStreams: Trial = async ({ url, members: [member] }) => {
  const streams: { close(): void }[] = [];
  const open = () =>
    readEvents(url, member).then(
      (stream) => (streams.push(stream), 'open'),
      (error: Error) => error.message.slice(-3)
    );
  const results = await atOnce(SESSION_RATE_LIMIT / 4, () => timed(open()));
  for (const stream of streams) stream.close();
  assert.equal(streams.length, STREAMS_A_MEMBER, summarise(results));
  requireQuick(endedAs(results, '429'));
  return summarise(results);
};

/** No command can commit while the trial holds a table, so the queue must fill. */
const stalledDatabase = over(COMMANDS_SENT, async (send, { driver, members }) => {
  const stall = await driver.connect();
  await stall.query('begin');
  await stall.query('lock table pay_codes');
  const resumed = stall
    .query(`select pg_sleep(${STALL_SECONDS})`)
    .then(() => stall.query('rollback'))
    .finally(() => stall.release());
  const results = await atOnce(COMMANDS_SENT, (at) =>
    send('issuePayToken', { as: members[at % members.length], body: { pin: members[0].pin } })
  );
  await resumed;

  const [done, refused] = [endedAs(results, 'done'), endedAs(results, 'overloaded')];
  assert(done.length >= WAITING_COMMANDS, summarise(results));
  assert.equal(done.length + refused.length, COMMANDS_SENT, summarise(results));
  requireQuick(refused);
  return summarise(results);
});

const floodOfLogins = over(MEMBERS_NEEDED, async (send, { members: [payee, ...others] }) => {
  const [payers, crowd] = [others.slice(0, QUIET_TRANSFERS), others.slice(QUIET_TRANSFERS)];
  const body = { to: { phone: payee.phone }, amount: 100, pin: payee.pin, confirmRepeat: true };
  async function transferWhile(goesOn: (sent: number) => boolean) {
    const results: Timed[] = [];
    while (goesOn(results.length)) {
      const as = payers[results.length % payers.length];
      results.push(await send('sendMoney', { as, body, requestId: randomUUID() }));
    }
    return results;
  }

  const before = await transferWhile((sent) => sent < QUIET_TRANSFERS);
  let isOver = false;
  const flood = crowd.map(({ phone, password }) => send('logIn', { body: { phone, password } }));
  const [logins, during] = await Promise.all([
    Promise.all(flood).finally(() => (isOver = true)),
    transferWhile(() => !isOver),
  ]);
  assert.equal(endedAs(during, 'done').length, during.length, summarise(during));
  requireQuick(during);
  return [
    `logins: ${summarise(logins)}`,
    `transfers before: ${summarise(before)}`,
    `transfers during: ${summarise(during)}`,
  ].join('\n  ');
});

export const FLOOD_TRIALS: Record<string, Trial> = {
  'One session at five times its rate': pastTheRate,
  'One member opening 50 event streams': tooManyStreams,
  '6,000 commands at once on a stalled database': stalledDatabase,
  'A flood of logins': floodOfLogins,
};
