import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PAY_CODE_LIFE_MS, SECOND_MS } from '@wallet/contract';
import { saleOf } from '@wallet/testkit';
import { encode } from 'uqr';

import { expect, test } from './support';
import { PHONES } from './support/phones';
import { expectFact, joinWithBalance, tillOf } from './support/shopping';

const FILM = path.join(tmpdir(), `wallet-camera-${process.pid}.y4m`);
const FILM_SIDE = 480;
const CAMERA_FLAGS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${FILM}`,
];

/** Writes a one-frame film of a QR, which Chromium reads each time that its camera starts. */
function holdUpQr(content: string) {
  const { data, size } = encode(content, { border: 12 });
  const moduleAt = (pixel: number) => Math.floor((pixel * size) / FILM_SIDE);
  const light = Uint8Array.from({ length: FILM_SIDE ** 2 }, (_, at) =>
    data[moduleAt(Math.floor(at / FILM_SIDE))][moduleAt(at % FILM_SIDE)] ? 16 : 235
  );
  const noColour = Buffer.alloc(light.length / 2, 128);
  const header = `YUV4MPEG2 W${FILM_SIDE} H${FILM_SIDE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(FILM, Buffer.concat([Buffer.from(header), light, noColour]));
}

test.use({
  launchOptions: [
    ({ launchOptions }, use) =>
      use({ ...launchOptions, args: [...launchOptions.args, ...CAMERA_FLAGS] }),
    { scope: 'worker' },
  ],
});
test.afterAll(() => rmSync(FILM, { force: true }));

for (const { language, viewport } of PHONES) {
  test(`a shop's QR shows its bill, and the PIN pays it (${language})`, async ({
    world,
    openApp,
  }) => {
    const member = await joinWithBalance(world, 10_000, language);
    const till = await tillOf(world, 'convenience');
    const { id, qr } = await world.call('openTillRequest', { as: till, body: saleOf(8000) });
    holdUpQr(qr);
    const app = await openApp({ as: member, path: '/pay', viewport, permissions: ['camera'] });
    const { t } = app;

    await app.button(t('pay.scan.title')).click();
    await expectFact(app, t('wallet.receipt.party.payment'), till.name);
    await expectFact(app, t('pay.scan.toPay'), app.won(6000));
    await app.inspect('scan-bill');
    await app.enterPin(member.pin);

    await expectFact(app, t('common.balance'), app.won(4000));
    expect(await world.call('readTillRequest', { as: till, params: { id } })).toMatchObject({
      status: 'paid',
      approval: { amount: 6000 },
    });
  });
}

test('a link is refused and never opened, and an expired QR says so', async ({
  world,
  openApp,
}) => {
  const member = await joinWithBalance(world, 10_000);
  holdUpQr(`${world.url}/history`);
  const app = await openApp({ as: member, path: '/pay', permissions: ['camera'] });
  await app.button('Scan a shop’s QR').click();
  await expect(app.alert()).toContainText(app.t('reasons.not_merchant_qr'));
  await app.inspect('scan-refused');
  await expect(app.page).toHaveURL('/pay');
  await app.button('Cancel').click();
  await expect(app.sheet()).toBeHidden();

  const { qr } = await world.call('openTillRequest', {
    as: await tillOf(world, 'cafe'),
    body: saleOf(4500),
  });
  await world.sandbox.advance(PAY_CODE_LIFE_MS / SECOND_MS);
  holdUpQr(qr);
  await app.button('Scan a shop’s QR').click();
  await expect(app.alert()).toContainText('That QR code has expired');
});

test('with the camera denied, the member shows their own code instead', async ({
  world,
  openApp,
}) => {
  const member = await joinWithBalance(world, 10_000);
  holdUpQr('unseen');
  const app = await openApp({ as: member, path: '/pay', permissions: [] });
  await app.button('Scan a shop’s QR').click();

  await expect(app.sheet()).toContainText(app.t('pay.scan.noCamera'));
  await app.inspect('scan-denied');
  await app.enterPin(member.pin);
  await expect(app.page.getByRole('img', { name: 'Pay barcode' })).toBeVisible();
});
