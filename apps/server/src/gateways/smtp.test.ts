import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpGateway } from './smtp';

const answering =
  (responseCode) =>
  (...args) =>
    args.at(-1)(Object.assign(new Error('No'), { responseCode }));

async function sendThrough(behaviour, timeoutMs) {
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
  return createSmtpGateway(settings, timeoutMs).send({
    to: 'jane@example.com',
    subject: 'Hello',
    body: 'Hello',
  });
}

test('logs in and hands a mail over', async () => {
  expect(await sendThrough({})).toBe('accepted');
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
  await expect(sendThrough({ onRcptTo() {} }, 300)).rejects.toThrow('timeout');
});
