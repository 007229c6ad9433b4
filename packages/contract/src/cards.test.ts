import { expect, it } from 'vitest';

import { cardActs } from './cards';

const now = new Date('2027-03-02T00:30:00+09:00');
const pending = { moneyStatus: 'pending', expiresAt: '2027-03-05T00:00:00Z', remindedAt: null };

it.each([
  [{ kind: 'money', mine: false }, ['claim', 'decline']],
  [{ kind: 'split', mine: false }, ['pay', 'decline']],
  [{ kind: 'request', mine: true }, ['remind', 'cancel']],
  [{ kind: 'request', mine: true, remindedAt: '2027-03-01T14:59:59Z' }, ['remind', 'cancel']],
  [{ kind: 'request', mine: true, remindedAt: '2027-03-01T15:00:00Z' }, ['cancel']],
  [{ kind: 'money', mine: false, expiresAt: now.toISOString() }, []],
  [{ kind: 'money', mine: false, moneyStatus: 'claimed' }, ['send_back']],
  [{ kind: 'money', mine: true, moneyStatus: 'claimed' }, []],
  [{ kind: 'draw', mine: false, moneyStatus: null }, []],
])('a card %j offers %j', (card, acts) => {
  expect(cardActs({ ...pending, ...card }, now)).toEqual(acts);
});
