import {
  after,
  merchantQrOf,
  PAY_CODE_LIFE_MS,
  routes,
  type BasketLine,
  type CodeStatus,
  type TillRequest,
} from '@wallet/contract';

import type { Key, Member, Step } from '../ledger';
import type { Find } from '../platform/database/finder';
import type { Api } from '../platform/http/api';
import { newId } from '../platform/ids';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { findActiveMerchant, toMerchant } from './merchants';
import { priceBasket } from './pricing';
import { paySale, requireOpen, tillCommand, toApproval } from './sale';
import type { TillRequestRow } from './tables';

const requestKey = (id: string): Key => `till-request:${id}`;

const findRequest = async (find: Find, id: string) =>
  (await find('tillRequests', { id })) ?? refuse('not_found');

const statusAt = (now: Date, { status, expiresAt }: TillRequestRow): CodeStatus =>
  status === 'open' && now >= expiresAt ? 'expired' : status;

function toTillRequest(request: TillRequestRow): TillRequest {
  const { id, amount, discount, status, approval } = request;
  const expiresAt = request.expiresAt.toISOString();
  return { id, qr: merchantQrOf(id), amount, discount, expiresAt, status, approval };
}

/** The price is fixed now, so the member pays what they are shown. */
async function open(step: Step, merchantId: string, basket: BasketLine[]) {
  const { discountRate } = await findActiveMerchant(step.find, merchantId);
  const request: TillRequestRow = {
    id: newId(),
    merchantId,
    ...priceBasket(basket, discountRate),
    expiresAt: after(step.now, PAY_CODE_LIFE_MS),
    status: 'open',
    approval: null,
  };
  step.insert('tillRequests', request);
  return toTillRequest(request);
}

async function findPayable(find: Find, id: string, now: Date) {
  const request = await findRequest(find, id);
  requireOpen(statusAt(now, request), { codeKind: 'qr' });
  return { ...request, merchant: await findActiveMerchant(find, request.merchantId) };
}

async function pay(step: Step, member: Member, id: string) {
  const bill = await findPayable(step.find, id, step.now);
  const pointsCard = await step.find('pointsCards', { memberId: member.id });
  const receipt = paySale(step, member, { ...bill, pointsCard });
  step.update('tillRequests', { id }, { status: 'paid', approval: toApproval(receipt) });
  return receipt;
}

/** A till that hears "expired" takes cash instead, so no payment may still be on its way. */
async function close(step: Step, id: string): Promise<TillRequestRow> {
  const request = await findRequest(step.find, id);
  if (request.status !== 'open') return request;
  step.update('tillRequests', { id }, { status: 'expired' });
  return { ...request, status: 'expired' };
}

export function mountTillRequests(api: Api, { act, runner, find, clock }: Services): void {
  api.handle(routes.openTillRequest, (call) =>
    runner.run(tillCommand(call, [], (step) => open(step, call.caller.merchantId, call.body.items)))
  );

  api.handle(routes.readTillRequest, async ({ caller, params: { id } }) => {
    const request = await findRequest(find, id);
    if (request.merchantId !== caller.merchantId) refuse('not_found');
    if (request.status === statusAt(clock.now(), request)) return toTillRequest(request);
    return toTillRequest(
      await runner.run({ keys: [requestKey(id)], decide: (step) => close(step, id) })
    );
  });

  api.handle(routes.readBill, async ({ params: { id } }) => {
    const { merchant, amount, discount, expiresAt } = await findPayable(find, id, clock.now());
    return {
      id,
      merchant: toMerchant(merchant),
      amount,
      discount,
      expiresAt: expiresAt.toISOString(),
    };
  });

  api.handle(routes.payBill, (call) => {
    const { id } = call.params;
    return act(call, { keys: [requestKey(id)], decide: (step, member) => pay(step, member, id) });
  });
}
