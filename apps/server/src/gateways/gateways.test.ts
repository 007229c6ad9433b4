import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, SECOND_MS, seoulDate } from '@wallet/contract';
import { freshPhone, useWorld } from '@wallet/testkit';
import { Webhook } from 'standardwebhooks';
import { afterEach, describe, expect, test } from 'vitest';

const CARD = '4111111111111111';
const MISTYPED_CARD = '4111111111111112';

const world = useWorld();
afterEach(() => world.sandbox.resetModes());

describe('the carriers', () => {
  const carrier = () => world.services.gateways.carrier;
  const match = ({ phone, name, birthDate }) =>
    carrier().match({ phone, birthDate, spellings: [name] });

  test('tell which spelling matched, and follow a number that is ported', async () => {
    const line = await world.sandbox.addLine({ name: 'JANE DOE' });
    const claim = { ...line, spellings: ['Jane Doe', 'JANE DOE', 'JANEDOE'] };
    expect(await carrier().match(claim)).toEqual({
      outcome: 'matched',
      carrier: 'alpha',
      spelling: 'JANE DOE',
    });
    await world.sandbox.addLine({ ...line, carrier: 'beta' });
    expect(await carrier().match(claim)).toMatchObject({ outcome: 'matched', carrier: 'beta' });
    expect(await carrier().simChangedWithin(line.phone, 1)).toEqual({
      outcome: 'yes',
      carrier: 'beta',
    });
  });

  test('match nothing but the record', async () => {
    const line = await world.sandbox.addLine();
    for (const wrong of [{ name: '홍길순' }, { birthDate: '1990-01-06' }, { phone: freshPhone() }])
      expect(await match({ ...line, ...wrong })).toMatchObject({ outcome: 'mismatched' });
    expect(await match(await world.sandbox.addLine({ checkable: false }))).toMatchObject({
      outcome: 'uncheckable',
    });
  });

  test.each(['down', 'throttled', 'malformed'])(
    'give no mismatch while one is %s',
    async (beta) => {
      const [served, cutOff] = [
        await world.sandbox.addLine(),
        await world.sandbox.addLine({ carrier: 'beta' }),
      ];
      await world.sandbox.setModes({ beta });
      expect(await match(served)).toMatchObject({ outcome: 'matched' });
      expect(await match(cutOff)).toMatchObject({ outcome: 'unavailable' });
      expect(await match({ ...served, phone: freshPhone() })).toMatchObject({
        outcome: 'unavailable',
      });
    }
  );

  test('know of a SIM change for as many hours as are asked about', async () => {
    const { phone } = await world.sandbox.addLine();
    const changed = async () => (await carrier().simChangedWithin(phone, 72)).outcome;
    expect(await changed()).toBe('no');
    await world.sandbox.changeSim(phone);
    await world.sandbox.advance((71 * HOUR_MS) / SECOND_MS);
    expect(await changed()).toBe('yes');
    await world.sandbox.advance((2 * HOUR_MS) / SECOND_MS);
    expect(await changed()).toBe('no');
  });

  test('call a number recycled after a new holder, not after a new name', async () => {
    const line = await world.sandbox.addLine();
    const recycledSince = async (instant) =>
      (await carrier().recycledSince(line.phone, seoulDate(instant))).outcome;
    const verifiedAt = await world.sandbox.now();
    await world.sandbox.advance(DAY_MS / SECOND_MS);
    await world.sandbox.addLine({ ...line, name: '홍길순' });
    expect(await recycledSince(verifiedAt)).toBe('no');
    await world.sandbox.addLine({ ...line, newHolder: true });
    await world.sandbox.addLine(line);
    expect(await recycledSince(verifiedAt)).toBe('yes');
    expect(await recycledSince(await world.sandbox.now())).toBe('no');
  });
});

describe('the provider', () => {
  const provider = () => world.services.gateways.provider;
  const newCharge = () => ({ reference: randomUUID(), providerRef: 'card_1', amount: 10_000 });

  test.each([
    ['card', CARD, 'registered'],
    ['card', MISTYPED_CARD, 'rejected'],
    ['bank', '1234567890', 'registered'],
    ['bank', '12345678901234', 'registered'],
    ['bank', '123456789', 'rejected'],
    ['bank', '123456789012345', 'rejected'],
  ])('has the %s %s %s', async (kind, number, outcome) => {
    expect(await provider().register({ kind, number })).toMatchObject({ outcome });
  });

  test('charges once under a reference, and never after its cancellation', async () => {
    await world.sandbox.setModes({ provider: 'silent' });
    const [repeated, overtaken] = [newCharge(), newCharge()];
    await provider().cancel(overtaken.reference);
    await Promise.all([repeated, repeated, overtaken].map(provider().charge));
    expect(await world.sandbox.charges(repeated.reference)).toMatchObject([
      { amount: 10_000, cancelled: false },
    ]);
    expect(await world.sandbox.charges(overtaken.reference)).toMatchObject([
      { amount: null, cancelled: true },
    ]);
  });

  test('that is down has refused nothing', async () => {
    await world.sandbox.setModes({ provider: 'down' });
    expect(await provider().register({ kind: 'card', number: CARD })).toEqual({
      outcome: 'unavailable',
    });
    await expect(provider().charge(newCharge())).rejects.toThrow('http_503');
    await expect(provider().cancel(randomUUID())).rejects.toThrow('http_503');
  });

  test('is known by a fresh signature over the very body', () => {
    const isSigned = ({
      secret = world.gatewayEnvironment.PROVIDER_CALLBACK_SECRETS,
      ageMs = 0,
      rawBody = '{"amount":1}',
    }) => {
      const sentAt = new Date(Date.now() - ageMs);
      const headers = {
        'webhook-id': 'one',
        'webhook-timestamp': String(Math.floor(sentAt / SECOND_MS)),
        'webhook-signature': new Webhook(secret).sign('one', sentAt, '{"amount":1}'),
      };
      return provider().isSigned({ rawBody, headers });
    };
    expect(isSigned({})).toBe(true);
    expect(isSigned({ rawBody: '{"amount":2}' })).toBe(false);
    expect(isSigned({ ageMs: HOUR_MS })).toBe(false);
    expect(isSigned({ secret: `whsec_${'A'.repeat(32)}` })).toBe(false);
    expect(provider().isSigned({ rawBody: '{}', headers: {} })).toBe(false);
  });
});

describe('the points partner', () => {
  const points = () => world.services.gateways.points;

  test('tells a wrong card from an outage', async () => {
    expect(await points().checkCard(CARD)).toBe('valid');
    expect(await points().checkCard(MISTYPED_CARD)).toBe('invalid');
    await world.sandbox.setModes({ points: 'down' });
    expect(await points().checkCard(CARD)).toBe('unavailable');
  });

  test('credits once under a reference', async () => {
    const credit = { reference: randomUUID(), cardNumber: CARD, points: 10 };
    expect([await points().credit(credit), await points().credit(credit)]).toEqual([
      'credited',
      'credited',
    ]);
    expect(await world.sandbox.credits(credit.reference)).toMatchObject([credit]);
    expect(await points().credit({ ...credit, cardNumber: MISTYPED_CARD })).toBe('refused');
  });
});
