import type { Action, Circle } from '../circle';
import { Person } from '../model/person';
import * as cards from './cards';
import * as membership from './membership';
import * as sharing from './sharing';
import * as shopping from './shopping';
import * as topups from './topups';

const repeatRequest: Action = async ({ referee, dice }) => {
  const exchanges = referee.repeatable.filter(
    ({ request: { as } }) => !(as instanceof Person) || as.standing === 'member'
  );
  return exchanges.length > 0 && referee.repeat(dice.pick(exchanges));
};

/** What hashes a password is rare, as it costs as much as a hundred transfers. */
const WEIGHTED: [Action, number][] = [
  [cards.sendMoney, 240],
  [cards.sendToAndFro, 10],
  [cards.requestMoney, 60],
  [cards.acceptCard, 130],
  [cards.cancelCard, 25],
  [cards.declineCard, 20],
  [sharing.splitBill, 15],
  [sharing.cancelSplit, 5],
  [sharing.drawPayer, 5],
  [sharing.giveAllowance, 30],
  [sharing.stopAllowance, 2],
  [topups.topUp, 90],
  [topups.callBack, 130],
  [topups.reverseTopup, 5],
  [shopping.showPayCode, 50],
  [shopping.scanPayCode, 150],
  [shopping.showBill, 15],
  [shopping.payBill, 60],
  [shopping.togglePointsCard, 8],
  [shopping.buyCoupon, 10],
  [shopping.useCoupon, 40],
  [membership.join, 3],
  [membership.changeNumber, 1],
  [membership.payOutAndClose, 5],
  [membership.logIn, 1],
  [membership.forgetPin, 3],
  [membership.resetPin, 30],
  [membership.lockOwnWallet, 1],
  [membership.lockAsOperator, 2],
  [membership.liftLock, 25],
  [membership.block, 4],
  [membership.unblock, 150],
  [repeatRequest, 30],
];

const DECK = WEIGHTED.flatMap(([action, weight]) => new Array<Action>(weight).fill(action));

export async function playAction(circle: Circle): Promise<void> {
  const outcome = await circle.dice.pick(DECK)(circle);
  if (outcome === false) await playAction(circle);
}
