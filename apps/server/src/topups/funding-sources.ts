import { MAX_FUNDING_SOURCES, routes, type FundingSource } from '@wallet/contract';

import type { Step } from '../ledger';
import type { Api } from '../platform/http/api';
import { newId } from '../platform/ids';
import { refuse, refuseField } from '../platform/refusal';
import type { Services } from '../services';
import type { FundingSourceRow } from './tables';

const toFundingSource = ({ memberId, addedAt, ...rest }: FundingSourceRow): FundingSource => ({
  ...rest,
  userId: memberId,
  addedAt: addedAt.toISOString(),
});

const sourcesOf = (db: Step['db'], memberId: string) =>
  db
    .selectFrom('fundingSources')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('id', 'desc')
    .execute();

async function link(step: Step, source: Omit<FundingSourceRow, 'id' | 'addedAt'>) {
  const linked = await sourcesOf(step.db, source.memberId);
  if (linked.length >= MAX_FUNDING_SOURCES) {
    refuse('too_many_sources', { max: MAX_FUNDING_SOURCES });
  }

  const row = { ...source, id: newId(), addedAt: step.now };
  step.insert('fundingSources', row);
  return toFundingSource(row);
}

export function mountFundingSources(api: Api, { db, act, gateways }: Services): void {
  api.handle(routes.listFundingSources, async ({ caller: { memberId } }) => ({
    items: (await sourcesOf(db, memberId)).map(toFundingSource),
    next: null,
  }));

  api.handle(routes.linkFundingSource, async (call) => {
    const { kind, label, number } = call.body;
    const answer = await gateways.provider.register({ kind, number });
    if (answer.outcome === 'rejected') refuseField('number', 'number_refused');
    if (answer.outcome !== 'registered') refuse('provider_unavailable');

    const source = { kind, label, last4: number.slice(-4), providerRef: answer.providerRef };
    return act(call, { decide: (step, { id: memberId }) => link(step, { memberId, ...source }) });
  });

  api.handle(routes.unlinkFundingSource, (call) =>
    act(call, {
      async decide(step, member) {
        const source = { memberId: member.id, id: call.params.id };
        if (!(await step.find('fundingSources', source))) refuse('not_found');
        step.delete('fundingSources', source);
      },
    })
  );
}
