import { routes, type Allowance } from '@wallet/contract';

import { actToward, nameSeenBy, requireDeliverable } from '../chat';
import { memberKey, type MemberCall } from '../ledger';
import type { Find } from '../platform/database/finder';
import { pageById } from '../platform/database/page-by-id';
import type { Api } from '../platform/http/api';
import { newId } from '../platform/ids';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { payIfDue } from './run';
import { addAllowance, changeAllowance, plan, runAllowance, selectActive } from './schedule';
import type { AllowanceRow } from './tables';

type CallById = MemberCall & { params: { id: string } };

export function mountAllowances(api: Api, services: Services): void {
  const { db, find, jobs } = services;
  jobs.handle(runAllowance, { run: ({ allowanceId }) => payIfDue(services, allowanceId) });

  api.handle(routes.createAllowance, (call) =>
    actToward(services, call, call.body.to, (step, pair) => {
      requireDeliverable(step, pair);
      const allowance = addAllowance(step, {
        id: newId(),
        fromId: pair.own.ownerId,
        toId: pair.own.peerId ?? refuse('members_only'),
        amount: call.body.amount,
        ...plan(call.body, step.now),
      });
      return show(step.find, allowance);
    })
  );

  api.handle(routes.listAllowances, async ({ caller, query }) => {
    const given = selectActive(db, 'fromId', caller.memberId);
    const { items, next } = await pageById(given, query.cursor);
    return { items: await Promise.all(items.map((allowance) => show(find, allowance))), next };
  });

  api.handle(routes.readAllowance, async (call) =>
    show(find, (await findGiven(find, call)) ?? refuse('not_found'))
  );

  api.handle(routes.editAllowance, (call) =>
    actOnAllowance(services, call, (allowance, now) => {
      if (!allowance.active) refuse('allowance_ended');
      return { ...plan(call.body, now, allowance), amount: call.body.amount };
    })
  );

  api.handle(routes.cancelAllowance, (call) =>
    actOnAllowance(services, call, () => ({ active: false }))
  );
}

const findGiven = (find: Find, { caller, params }: CallById) =>
  find('allowances', { id: params.id, fromId: caller.memberId });

async function show(find: Find, allowance: AllowanceRow): Promise<Allowance> {
  return { ...allowance, toName: await nameSeenBy(find, allowance.fromId, allowance.toId) };
}

async function actOnAllowance(
  { find, act }: Services,
  call: CallById,
  change: (allowance: AllowanceRow, now: Date) => Partial<AllowanceRow>
): Promise<Allowance> {
  const seen = await findGiven(find, call);
  return act(call, {
    keys: seen ? [memberKey(seen.toId)] : [],
    async decide(step) {
      const allowance = (await findGiven(step.find, call)) ?? refuse('not_found');
      return show(step.find, changeAllowance(step, allowance, change(allowance, step.now)));
    },
  });
}
