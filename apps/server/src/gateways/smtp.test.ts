import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { openSmtpGateway } from './smtp';

const MAIL = { to: 'jane@example.com', subject: 'Hello', body: 'Hello' };

const answering =
  (responseCode) =>
  (...args) =>
    args.at(-1)(Object.assign(new Error('No'), { responseCode }));

async function connectTo(behaviour, timeoutMs) {
  const relay = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      done(null, { user: password === 'secret' && username }),
    ...behaviour,
  }).on('error', () => {});
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.server.close());
  const { port } = relay.server.address();
  const settings = {
    host: '127.0.0.1',
    port,
    tls: false,
    user: 'wallet',
    password: 'secret',
    from: 'no-reply@wallet.example',
  };
  const gateway = openSmtpGateway(settings, timeoutMs);
  onTestFinished(() => gateway.close());
  return gateway;
}

const sendThrough = async (...relay) => (await connectTo(...relay)).send(MAIL);

test('logs in and hands a mail over', async () => {
  expect(await sendThrough({})).toBe('accepted');
});

test('one connection carries mail after mail', async () => {
  let connections = 0;
  const gateway = await connectTo({ onConnect: (_, done) => (connections++, done()) });
  for (let sent = 0; sent < 5; sent++) expect(await gateway.send(MAIL)).toBe('accepted');
  expect(connections).toBe(1);
});

test('an unknown mailbox is final', async () => {
  expect(await sendThrough({ onRcptTo: answering(550) })).toBe('refused');
});

test.each([
  ['a full mailbox', { onRcptTo: answering(452) }],
  ['a refused login', { onAuth: answering(535) }],
])('%s is left for a later try', async (_, behaviour) => {
  await expect(sendThrough(behaviour)).rejects.toThrow('No');
});

test('a relay that stops answering is hung up on', async () => {
  await expect(sendThrough({ onRcptTo() {} }, 300)).rejects.toThrow('aborted');
});
