import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import readline from 'node:readline';
import tls from 'node:tls';

import { findProgram } from '@wallet/testkit/programs';
import smpp from 'smpp';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createLog } from '../../platform/log';
import { SMPP_TIMING, SmppGateway } from './gateway';

const PHONE = '+821000001234';
const TEXT = { to: PHONE, body: '안녕하세요' };
const LONG = `[쌈지] ${'동해물과 백두산이 마르고 닳도록 '.repeat(9)}😀`;

function connect(port, { timing, settings, keep } = {}) {
  const gateway = new SmppGateway(
    {
      host: '127.0.0.1',
      port,
      tls: false,
      user: 'wallet',
      password: 'secret',
      sender: '15000000',
      systemType: '',
      ...settings,
    },
    createLog('silent'),
    {
      ...SMPP_TIMING,
      responseTimeoutMs: 60_000,
      sendBudgetMs: 60_000,
      throttlePauseMs: 5,
      firstRebindMs: 5,
      ...timing,
    }
  );
  const receipts = [];
  gateway.onReceipt(keep ?? (async (receipt) => void receipts.push(receipt)));
  onTestFinished(() => gateway.close());
  return { gateway, receipts };
}

/** A centre that accepts everything, unless `statusOf` gives a status or, for silence, null. */
async function startCentre(
  statusOf = () => undefined,
  { server = net.createServer(), ...options } = {}
) {
  const [sessions, heard] = [[], []];
  server.on(server instanceof tls.Server ? 'secureConnection' : 'connection', (socket) => {
    const session = new smpp.Session({ socket }).on('error', () => {});
    sessions.push(session);
    session.on('pdu', (pdu) => {
      if (pdu.isResponse()) return;
      heard.push(pdu);
      const status = statusOf(pdu, of(pdu.command).length, session);
      if (status !== null)
        session.send(
          pdu.response({ command_status: status, message_id: `id${of(pdu.command).length}` })
        );
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const of = (command) => heard.filter((pdu) => pdu.command === command);
  async function ask(command, fields = {}) {
    await expect.poll(() => of('bind_transceiver').length).toBeGreaterThan(0);
    return (await new Promise((resolve) => sessions.at(-1)[command](fields, resolve)))
      .command_status;
  }
  return { of, ask, ...connect(server.address().port, options) };
}

const onSubmit =
  (statusOf) =>
  (pdu, ...rest) =>
    pdu.command === 'submit_sm' ? statusOf(...rest) : undefined;

test('binds once as version 3.4, and asks for receipts within the life of the text', async () => {
  const { gateway, of } = await startCentre();
  await Promise.all([gateway.send({ ...TEXT, validForMs: 179_400 }), gateway.send(TEXT)]);
  await gateway.close();
  expect(of('bind_transceiver')).toMatchObject([
    { system_id: 'wallet', password: 'secret', interface_version: 0x34 },
  ]);
  expect(of('submit_sm')).toMatchObject([
    {
      destination_addr: '821000001234',
      data_coding: 8,
      registered_delivery: 1,
      validity_period: expect.any(Date),
    },
    { short_message: { message: TEXT.body }, validity_period: '' },
  ]);
  expect(of('unbind')).toHaveLength(1);
});

describe('told to slow down', () => {
  test.each([0x58, 0x14])(
    'by status %i, it offers that part again and no other',
    async (status) => {
      const { gateway, of } = await startCentre(onSubmit((nth) => (nth === 2 ? status : 0)));
      expect(await gateway.send({ to: PHONE, body: LONG })).toEqual({
        outcome: 'accepted',
        partIds: ['id1', 'id3', 'id4'],
      });
      expect(of('submit_sm').map((pdu) => pdu.short_message.udh[0].at(-1))).toEqual([1, 2, 2, 3]);
    }
  );

  test('without end, it leaves the text for a later try', async () => {
    const { gateway } = await startCentre(
      onSubmit(() => 0x58),
      { timing: { sendBudgetMs: 50 } }
    );
    await expect(gateway.send(TEXT)).rejects.toThrow('not_sent_in_time');
  });
});

test('keeps at most ten submits unanswered', async () => {
  const { gateway, of, ask } = await startCentre(onSubmit(() => null));
  void Promise.allSettled(Array.from({ length: 25 }, () => gateway.send(TEXT)));
  await expect.poll(() => of('submit_sm').length).toBeGreaterThanOrEqual(10);
  await ask('enquire_link');
  expect(of('submit_sm')).toHaveLength(10);
});

test('a wrong number is final, and a fault of the centre is not', async () => {
  const { gateway } = await startCentre(onSubmit((nth) => (nth === 1 ? 0x0b : 0x08)));
  expect(await gateway.send(TEXT)).toEqual({ outcome: 'refused' });
  await expect(gateway.send(TEXT)).rejects.toThrow('submit_status_8');
});

describe('binds again by itself', () => {
  test('after a cut, which fails the text under way', async () => {
    const { gateway, of } = await startCentre(
      onSubmit((nth, session) => (nth === 1 ? session.destroy() : 0))
    );
    await expect(gateway.send(TEXT)).rejects.toThrow();
    await expect.poll(() => of('bind_transceiver')).toHaveLength(2);
    expect(await gateway.send(TEXT)).toMatchObject({ outcome: 'accepted' });
  });

  test('after the centre has refused it or unbound it', async () => {
    const { gateway, of, ask } = await startCentre(({ command }, nth) =>
      command === 'bind_transceiver' && nth < 3 ? 0x0d : 0
    );
    await expect(gateway.send(TEXT)).rejects.toThrow('bind_status_13');
    await expect.poll(() => of('bind_transceiver')).toHaveLength(3);
    expect(await ask('unbind')).toBe(0);
    await expect.poll(() => of('bind_transceiver')).toHaveLength(4);
  });

  test('after a keep-alive goes unanswered', async () => {
    const { of } = await startCentre(({ command }) => (command === 'enquire_link' ? null : 0), {
      timing: { keepAliveMs: 20, responseTimeoutMs: 200 },
    });
    await expect.poll(() => of('enquire_link').length).toBeGreaterThan(0);
    await expect.poll(() => of('bind_transceiver').length).toBeGreaterThan(1);
  });
});

describe('a receipt', () => {
  const worded = (stat) =>
    `id:0000006699 sub:001 dlvrd:001 stat:${stat} err:000 text:id:1 stat:DELIVRD`;
  const RECEIPT = { esm_class: 4, source_addr: '821000001234', short_message: worded('DELIVRD') };

  test.each([
    ['in words', {}, ['0000006699', true]],
    ['of a failure', { short_message: worded('UNDELIV') }, ['0000006699', false]],
    [
      'for a national number',
      { source_addr: '01000001234', short_message: worded('EXPIRED') },
      ['0000006699', false],
    ],
    [
      'in optional fields',
      { short_message: '', receipted_message_id: '1a2b', message_state: 8 },
      ['1a2b', false],
    ],
    [
      'in a payload',
      { short_message: '', message_payload: worded('DELIVRD') },
      ['0000006699', true],
    ],
    ['of a text still on its way', { short_message: worded('ENROUTE') }, []],
    ["that is only a person's reply", { esm_class: 0 }, []],
  ])('%s is read for what it is', async (_, fields, [partId, delivered]) => {
    const { ask, receipts } = await startCentre();
    expect(await ask('deliver_sm', { ...RECEIPT, ...fields })).toBe(0);
    expect(receipts).toEqual(partId ? [{ phone: PHONE, partId, delivered }] : []);
  });

  test('that could not be kept is left with the centre', async () => {
    const { ask } = await startCentre(undefined, { keep: () => Promise.reject(new Error()) });
    expect(await ask('deliver_sm', RECEIPT)).toBe(0x64);
  });
});

const openssl = findProgram('openssl');

test.skipIf(!openssl)(
  'tells its password to no centre whose certificate it cannot trust',
  async () => {
    const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout -';
    const pem = execFileSync(openssl, request.split(' '), { stdio: 'pipe' });
    const server = tls.createServer({ key: pem, cert: pem });
    const { gateway, of } = await startCentre(undefined, { server, settings: { tls: true } });
    await expect(gateway.send(TEXT)).rejects.toMatchObject({ code: 'DEPTH_ZERO_SELF_SIGNED_CERT' });
    expect(of('bind_transceiver')).toEqual([]);
  }
);

const perl = findProgram('perlSmpp');

test.skipIf(!perl)("a long Hangul text passes intact through Perl's Net::SMPP", async () => {
  const centre = spawn(perl, [path.join(import.meta.dirname, 'test-centre.pl')], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void centre.kill());
  const lines = readline.createInterface(centre.stdout)[Symbol.asyncIterator]();
  const said = async () => (await lines.next()).value;

  const { gateway, receipts } = connect(Number(await said()));
  const { partIds } = await gateway.send({ to: PHONE, body: LONG, validForMs: 180_000 });
  expect(await said()).toBe('bound wallet secret 52');
  expect(await said()).toBe(`821000001234 000000000300000R ${LONG}`);
  expect(partIds).toHaveLength(3);
  await expect
    .poll(() => receipts)
    .toEqual(partIds.map((partId) => ({ phone: PHONE, partId, delivered: true })));
});
