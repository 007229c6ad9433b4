import assert from 'node:assert/strict';

import { allowanceRunsAt, dayAfter, DAY_MS, SECOND_MS, seoulDate } from '@wallet/contract';
import {
  CARD_NUMBER,
  freshPhone,
  join,
  logInOperator,
  openTill,
  payAtTill,
  saleOf,
  startTopup,
  topUp,
  type TestMember,
  type World,
} from '@wallet/testkit';

const EIGHT_DAYS_SECONDS = (8 * DAY_MS) / SECOND_MS;

/** Resolves with the last acts, whose jobs are meant to be left waiting. */
export async function tellMoneyStory(world: World): Promise<() => Promise<void>> {
  const rich = await join(world, { name: '김부자' });
  const friend = await join(world, { name: 'JANE DOE', language: 'en' });
  const till = await openTill(world, { discountRate: 25, pointsEligible: true });
  await topUp(world, rich, 900_000);
  await topUp(world, friend, 50_000);

  await openCards(world, rich, friend);
  await settleCards(world, rich, friend);
  await endTopups(world, rich);
  const lapsing = await shop(world, rich, till);
  await giveAllowances(world, rich, friend);
  await world.call('readTillRequest', { as: till, params: lapsing });
  await chat(world, rich, friend);

  return async () => {
    await openCards(world, rich, friend);
    await payAtTill(world, rich, till, 8000);
    await world.call('issuePayToken', { as: rich, body: rich });
    await world.call('openTillRequest', { as: till, body: saleOf(1000) });
    await startTopup(world, rich, 10_000);
    const unwanted = await startTopup(world, rich, 10_000);
    await (await logInOperator(world)).act('reverse_topup', unwanted.id);
  };
}

const send = ({ call }: World, as: TestMember, phone: string) =>
  call('sendMoney', {
    as,
    body: { to: { phone }, amount: 1000, note: '밥값 🍚', pin: as.pin, confirmRepeat: true },
  });

async function openCards(world: World, as: TestMember, { phone }: TestMember) {
  const stranger = freshPhone();
  const body = { to: { phone }, participants: [{ phone }], amount: 2000, total: 6001, pin: as.pin };
  const split = await world.call('createSplit', { as, body });
  return {
    stranger,
    held: await send(world, as, stranger),
    request: await world.call('requestMoney', { as, body }),
    share: { id: split.shares[0]?.messageId ?? '' },
  };
}

async function settleCards(world: World, rich: TestMember, friend: TestMember) {
  const { call } = world;
  await send(world, rich, friend.phone);

  const accepted = await openCards(world, rich, friend);
  const joiner = await join(world, { phone: accepted.stranger });
  await call('remindCard', { as: rich, params: accepted.request });
  await call('claimCard', { as: joiner, params: accepted.held, body: joiner });
  await call('payCard', { as: friend, params: accepted.request, body: friend });
  await call('payCard', { as: friend, params: accepted.share, body: friend });

  const refused = await openCards(world, rich, joiner);
  await call('cancelCard', { as: rich, params: refused.held, body: rich });
  await call('declineCard', { as: joiner, params: refused.request });
  await call('declineCard', { as: joiner, params: refused.share });
  const params = { id: refused.request.threadId };
  await call('blockThread', { as: joiner, params });
  await call('reportThread', { as: joiner, params, body: { reason: 'spam' } });
}

/** One is declined and then approved too late. Another is reversed while the provider is down. */
async function endTopups(world: World, as: TestMember) {
  const { call, sandbox } = world;
  await call('linkFundingSource', {
    as,
    body: { kind: 'bank', label: '월급', number: '1100000000' },
  });
  await sandbox.setModes({ provider: 'decline' });
  const declined = await startTopup(world, as, 10_000);
  await sandbox.advance(2);
  await sandbox.sendCallback(declined.id, { result: 'approved' });

  await sandbox.resetModes();
  const done = await startTopup(world, as, 20_000);
  await sandbox.advance(2);
  await sandbox.setModes({ provider: 'down' });
  const operator = await logInOperator(world);
  await operator.act('reverse_topup', done.id);
  await sandbox.advance(60);
  await sandbox.resetModes();
  await operator.act(
    'close_case',
    (await world.services.find('cases', { kind: 'late_topup' }))?.id
  );
}

/** Resolves with a merchant's QR that nobody pays. */
async function shop(world: World, as: TestMember, till: { key: string }) {
  const { call } = world;
  const operator = await logInOperator(world);
  const showBill = () => call('openTillRequest', { as: till, body: saleOf(4000) });
  await call('linkPointsCard', { as, body: { number: CARD_NUMBER } });
  await call('payBill', { as, params: await showBill(), body: as });

  const terms = {
    name: 'Shut Shop',
    category: 'books',
    discountRate: '0',
    pointsEligible: 'false',
  };
  const { merchantId } = await openTill(world);
  await operator.act('change_merchant', merchantId, { ...terms, active: 'false' });

  const offer = { title: 'One day only', price: '900', faceValue: '1000', validDays: '1' };
  await operator.act('add_coupon_product', undefined, offer);
  const [brief, lasting] = (await call('listCouponProducts', { as })).items;
  assert(brief && lasting);
  const buy = (productId: string) => call('buyCoupon', { as, body: { productId, pin: as.pin } });
  await buy(brief.id);
  await buy(lasting.id);
  await call('markCouponUsed', { as, params: await buy(lasting.id) });
  await operator.act('withdraw_coupon_product', brief.id);
  return showBill();
}

/** It lets more than a week go by, and ends between a failed run and its retry. */
async function giveAllowances({ call, sandbox }: World, rich: TestMember, friend: TestMember) {
  for (const schedule of ['weekly', 'monthly'] as const) {
    const body = {
      to: { phone: friend.phone },
      amount: 5000,
      schedule,
      dayValue: 1,
      pin: rich.pin,
    };
    await call('createAllowance', { as: rich, body });
  }

  async function promiseTooMuch() {
    const now = await sandbox.now();
    const date = dayAfter(seoulDate(now));
    const terms = { to: { phone: rich.phone }, amount: 1_000_000, pin: friend.pin };
    await call('createAllowance', { as: friend, body: { ...terms, schedule: 'once', date } });
    return Math.ceil((allowanceRunsAt(date).getTime() - now.getTime()) / SECOND_MS);
  }
  await promiseTooMuch();
  await sandbox.advance(EIGHT_DAYS_SECONDS);
  await sandbox.advance(await promiseTooMuch());
}

async function chat(world: World, as: TestMember, { phone }: TestMember) {
  const { call, sandbox } = world;
  await call('sendText', { as, body: { to: { phone }, text: '안녕하세요 👋' } });
  const [newest] = (await call('listNotices', { as })).items;
  await call('markNoticesRead', { as, body: { throughId: newest?.id ?? '' } });

  const picked = new Set<string>();
  const draw = { amount: 700, participants: [{ phone }], pin: as.pin };
  while (picked.size < 2) picked.add((await call('createDraw', { as, body: draw })).winnerId);

  // The first three texts fail, and the fourth card goes without one.
  await sandbox.setModes({ texts: 'undeliverable' });
  const unreachable = freshPhone();
  for (let sent = 0; sent < 4; sent++) await send(world, as, unreachable);
  await world.settle();
  await sandbox.resetModes();
}
