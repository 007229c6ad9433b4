import {
  after,
  PAY_CODE_DIGITS,
  PAY_CODE_LIFE_MS,
  routes,
  type BasketLine,
  type CodeStatus,
} from '@wallet/contract';
import { NIL } from 'uuid';

import {
  changeMember,
  memberKey,
  requireUnpaused,
  type Member,
  type MemberRow,
  type Step,
} from '../ledger';
import type { Api } from '../platform/http/api';
import { derivedId } from '../platform/ids';
import { randomDigits } from '../platform/random-digits';
import { refuse } from '../platform/refusal';
import { sealFields, unsealFields } from '../platform/sealed-fields';
import type { Services } from '../services';
import { findActiveMerchant } from './merchants';
import { priceBasket } from './pricing';
import { paySale, requireOpen, tillCommand, toApproval } from './sale';
import type { PayCodeRow } from './tables';

/** A hash, so one index finds a code for both the till and the app, and the code is not stored. */
const idOfCode = (code: string) => derivedId(NIL, code);

function statusAt(now: Date, payCode: PayCodeRow, owner: MemberRow): CodeStatus {
  if (payCode.receipt) return 'paid';
  return owner.payCodeId === payCode.id && now < payCode.expiresAt ? 'open' : 'expired';
}

function issue(step: Step, member: Member, id: string) {
  // Said now, rather than at the till.
  requireUnpaused(member, step.now);
  const expiresAt = after(step.now, PAY_CODE_LIFE_MS);
  step.insert('payCodes', { id, memberId: member.id, expiresAt });
  changeMember(step, member, { payCodeId: id });
  return { id, userId: member.id, expiresAt: expiresAt.toISOString(), used: false };
}

async function charge(
  step: Step,
  { id, memberId }: Pick<PayCodeRow, 'id' | 'memberId'>,
  merchantId: string,
  basket: BasketLine[]
) {
  const member = step.member(memberId);
  const [payCode, merchant, pointsCard] = await Promise.all([
    step.find('payCodes', { id }),
    findActiveMerchant(step.find, merchantId),
    step.find('pointsCards', { memberId }),
  ]);
  requireOpen(statusAt(step.now, payCode ?? refuse('not_found'), member));

  const price = priceBasket(basket, merchant.discountRate);
  const receipt = paySale(step, member, { merchant, pointsCard, ...price });
  step.update('payCodes', { id }, { receipt });
  step.tell(memberId, 'payment', id);
  return toApproval(receipt);
}

export function mountPayCodes(api: Api, { act, runner, find, clock, keyring }: Services): void {
  api.handle(routes.issuePayToken, async (call) => {
    const code = randomDigits(PAY_CODE_DIGITS);
    // The answer is stored for a repeat of the request, so the code passes through it sealed.
    const sealed = await sealFields(keyring, { code });
    const token = await act(call, {
      decide: (step, member) => ({ ...issue(step, member, idOfCode(code)), ...sealed }),
    });
    return unsealFields(keyring, token);
  });

  api.handle(routes.readPayToken, async ({ caller: { memberId }, params: { id } }) => {
    const [payCode, owner] = await Promise.all([
      find('payCodes', { id }),
      find('members', { id: memberId }),
    ]);
    if (!owner || payCode?.memberId !== memberId) refuse('not_found');
    return {
      status: statusAt(clock.now(), payCode, owner),
      expiresAt: payCode.expiresAt.toISOString(),
      receipt: payCode.receipt,
    };
  });

  api.handle(routes.chargePayToken, async (call) => {
    // This only names the member's key. A repeat is owed its first answer, whatever its code is now.
    const shown = await find('payCodes', { id: idOfCode(call.body.code) });
    return runner.run(
      tillCommand(call, shown ? [memberKey(shown.memberId)] : [], async (step) =>
        charge(step, shown ?? refuse('not_found'), call.caller.merchantId, call.body.items)
      )
    );
  });
}
