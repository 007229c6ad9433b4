import { cardStatusAt, routes, TRANSFER_RANGE, workOutShares } from '@wallet/contract';

import { actTowardParticipants, counterpartIn, viewerOf } from '../chat';
import { pageById } from '../platform/database/page-by-id';
import type { Api, Call } from '../platform/http/api';
import { newId } from '../platform/ids';
import { refuse, refuseField } from '../platform/refusal';
import type { Services } from '../services';
import { cancelCard, findCard, keysOfCard, lockCard, openCard } from '../transfers';
import { showSplit, toSplitGroup, type SplitRow } from './tracker';

export function mountSplits(api: Api, services: Services): void {
  const requireSplit = async (ownerId: string, id: string) =>
    (await services.find('splits', { ownerId, id })) ?? refuse('not_found');

  api.handle(routes.createSplit, (call) => createSplit(services, call));

  api.handle(routes.listSplits, async ({ caller, query }) => {
    const viewer = viewerOf(services, caller);
    const splits = viewer.db.selectFrom('splits').selectAll().where('ownerId', '=', viewer.id);
    const { items, next } = await pageById(splits, query.cursor);
    return { items: await Promise.all(items.map((split) => showSplit(viewer, split))), next };
  });

  api.handle(routes.readSplit, async ({ caller, params }) =>
    showSplit(viewerOf(services, caller), await requireSplit(caller.memberId, params.id))
  );

  api.handle(routes.cancelSplit, async (call) => {
    const split = await requireSplit(call.caller.memberId, call.params.id);
    await cancelUnpaid(services, call, split);
    return showSplit(viewerOf(services, call.caller), split);
  });
}

function createSplit(services: Services, call: Call<typeof routes.createSplit>) {
  const { total, participants, ownerAmount, note } = call.body;
  const amounts = participants.map(({ amount }) => amount);
  const shares = workOutShares(total, amounts, ownerAmount);
  if (!shares.ok) refuseField('participants', shares.reason, TRANSFER_RANGE);

  return actTowardParticipants(services, call, (step, pairs) => {
    const id = newId();
    const cards = pairs.map((pair, at) => {
      const amount = shares.value.others[at];
      if (!amount) throw new Error('Every participant has a share');
      const card = openCard(step, pair, { kind: 'split', amount, text: note, originId: id });
      return { ...card, counterpart: counterpartIn(step, pair) };
    });
    const split = {
      ownerId: call.caller.memberId,
      id,
      total,
      ownerAmount: shares.value.owner,
      note: note || null,
      cardIds: cards.map((card) => card.id),
      createdAt: step.now,
    };
    step.insert('splits', split);
    return toSplitGroup(split, cards);
  });
}

async function cancelUnpaid(
  { find, clock, act }: Services,
  call: Call<typeof routes.cancelSplit>,
  { cardIds }: SplitRow
): Promise<void> {
  async function findUnpaid(reads: { find: Services['find']; now: Date }) {
    const cards = await Promise.all(cardIds.map((id) => findCard(reads.find, id)));
    return cards.flatMap((card) =>
      card && cardStatusAt(card, reads.now) === 'pending' ? card : []
    );
  }

  const seen = await findUnpaid({ find, now: clock.now() });
  const keys = await Promise.all(seen.map((card) => keysOfCard(find, card)));
  await act(call, {
    keys: keys.flat(),
    async decide(step) {
      for (const card of await findUnpaid(step)) cancelCard(step, await lockCard(step, card));
    },
  });
}
