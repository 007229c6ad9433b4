import type { Route } from '@wallet/contract';

import type { Platform } from '../platform/platform';
import { requireActive } from './members';
import { checkPin } from './pin';
import { memberKey, type Key } from './runner/keys';
import { Runner } from './runner/runner';
import type { Member, Step } from './runner/step';

/** The parts of an API call that say who asks for what. */
export interface MemberCall {
  route: Pick<Route, 'method' | 'path'>;
  caller: { memberId: string };
  requestId: string | undefined;
  params: object | undefined;
  body: (object & { pin?: string }) | undefined;
}

export interface Act<Result> {
  /** Keys beside the acting member's own. */
  keys?: readonly Key[];
  decide(step: Step, member: Member): Result | Promise<Result>;
}

export interface Ledger {
  runner: Runner;
  /**
   * Runs a member's own act. A repeated request id gets its first answer. Otherwise the member
   * must be unlocked and the body's PIN, if it has one, must be right before `decide` is called.
   */
  act: <Result>(call: MemberCall, act: Act<Result>) => Promise<Result>;
}

export function createLedger(platform: Platform): Ledger {
  const runner = new Runner(platform);
  return {
    runner,
    act({ route, caller: { memberId }, requestId, params, body }, act) {
      const { pin, ...asked } = body ?? {};
      const content = [route.method, route.path, params, asked];
      return runner.run({
        keys: [memberKey(memberId), ...(act.keys ?? [])],
        once: requestId ? { ownerId: memberId, requestId, content } : undefined,
        decide(step) {
          const member = step.member(memberId);
          requireActive(member);
          if (pin !== undefined) checkPin(step, platform.keyring, member, pin);
          return act.decide(step, member);
        },
      });
    },
  };
}
