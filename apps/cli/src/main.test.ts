import { balanceOf, join, topUp } from '@wallet/testkit';
import { runCommand, startProduct } from '@wallet/testkit/product';
import { expect, onTestFinished, test } from 'vitest';

import manifest from '../../../package.json' with { type: 'json' };
import { temporaryFolder } from './testing';

test('it knows its version', async () => {
  expect(await runCommand(['--version'])).toEqual({ status: 0, output: `${manifest.version}\n` });
});

test('a faulty setting is told in words, with no stack', async () => {
  expect(await runCommand([], { PORT: 'http' })).toEqual({
    status: 1,
    output: 'PORT must be a whole number from 0 to 65535.\n',
  });
});

const SEVERAL_STARTS = { timeout: 300_000 };

test('its data is safe from a second start and from kill -9', SEVERAL_STARTS, async () => {
  const DATA_DIR = temporaryFolder();
  const product = await startProduct({ DATA_DIR });
  onTestFinished(product.close);
  const anyPorts = { PORT: '0', OFFICE_PORT: '0', SANDBOX_PORT: '0' };
  const { PORT } = product.environment;

  expect(await runCommand([], { ...anyPorts, DATA_DIR })).toEqual({
    status: 1,
    output: `Another wallet server is using the data in ${DATA_DIR}. Stop it first.\n`,
  });
  expect(await runCommand(['stand-in'], { ...anyPorts, PORT })).toEqual({
    status: 1,
    output: `Port ${PORT} is in use. Stop what is using it, or set PORT.\n`,
  });

  const [sender, recipient] = [await join(product), await join(product)];
  await topUp(product, sender, 50_000);
  const body = { to: { phone: recipient.phone }, amount: 12_000, pin: sender.pin };
  await product.call('sendMoney', { as: sender, body });
  await product.stop('SIGKILL');
  await product.start();

  expect(await balanceOf(product, sender)).toBe(38_000);
  expect(await balanceOf(product, recipient)).toBe(12_000);
  expect(await product.stop('SIGTERM')).toEqual({
    status: 0,
    output: expect.stringContaining(product.sandbox.url),
  });
});
