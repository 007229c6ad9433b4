import type {
  Approval,
  BasketLine,
  CodeStatus,
  PaymentReceipt,
  RefusalFacts,
  Route,
} from '@wallet/contract';

import {
  payMerchant,
  recordTransaction,
  type Command,
  type Key,
  type Member,
  type Step,
} from '../ledger';
import { queueReceipt } from '../notices';
import { derivedId } from '../platform/ids';
import { Refusal, refuse } from '../platform/refusal';
import { creditPoints } from './points';
import { pointsFor, type Price } from './pricing';
import type { MerchantRow, PointsCardRow } from './tables';

export function requireOpen(status: CodeStatus, facts?: RefusalFacts): void {
  if (status !== 'open') refuse(status === 'paid' ? 'code_used' : 'code_expired', facts);
}

interface Sale extends Price {
  merchant: MerchantRow;
  pointsCard: PointsCardRow | undefined;
}

/** The one way to pay a merchant, whichever side showed a code. */
export function paySale(step: Step, member: Member, sale: Sale): PaymentReceipt {
  const { merchant, pointsCard, amount, discount } = sale;
  const memberId = member.id;
  const points = merchant.pointsEligible && pointsCard ? pointsFor(amount) : 0;
  const { id: transactionId } = recordTransaction(step, {
    memberId,
    type: 'payment',
    amount,
    discount,
    pointsEarned: points,
    merchantId: merchant.id,
    label: merchant.name,
  });
  payMerchant(step, member, merchant.id, { amount, causeId: transactionId });
  queueReceipt(step, transactionId);
  if (pointsCard && points > 0) {
    const { sealedNumber } = pointsCard;
    step.schedule(creditPoints, { memberId, transactionId, sealedNumber, points });
  }
  return {
    transactionId,
    amount,
    discount,
    pointsEarned: points,
    merchantName: merchant.name,
    suggestPointsCard: merchant.pointsEligible && !pointsCard,
  };
}

export function toApproval(receipt: PaymentReceipt): Approval {
  const { transactionId, amount, discount, pointsEarned } = receipt;
  return { transactionId, amount, discount, pointsEarned };
}

interface TillCall {
  route: Pick<Route, 'path'>;
  caller: { merchantId: string };
  body: { reference: string; items: BasketLine[] };
}

/** Makes a command happen once per merchant and reference, and keeps its refusals bare. */
export function tillCommand<Result>(
  { route, caller: { merchantId }, body: { reference, items } }: TillCall,
  keys: Key[],
  decide: (step: Step) => Promise<Result>
): Command<Result> {
  const requestId = derivedId(merchantId, reference);
  const basket = items.map(({ price, quantity, eligible }) => [price, quantity, eligible]);
  return {
    keys: [`sale:${requestId}`, ...keys],
    once: { ownerId: merchantId, requestId, content: [route.path, basket] },
    decide: (step) => decide(step).catch(rethrowWithoutFacts),
  };
}

/** The ledger's facts, such as how short a balance is, are for the member alone. */
function rethrowWithoutFacts(error: unknown): never {
  throw error instanceof Refusal ? new Refusal(error.problem.code) : error;
}
