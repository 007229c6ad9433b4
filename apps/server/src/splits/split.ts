import { cardStatusAt, TRANSFER_RANGE, workOutShares, type routes } from '@wallet/contract';

import { actTowardParticipants, counterpartIn } from '../chat';
import type { Call } from '../platform/http/api';
import { newId } from '../platform/ids';
import { refuseField } from '../platform/refusal';
import type { Services } from '../services';
import { cancelCard, findCard, keysOfCard, lockCard, openCard } from '../transfers';
import type { SplitRow } from './tables';
import { toSplitGroup } from './tracker';

export function createSplit(services: Services, call: Call<typeof routes.createSplit>) {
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

export async function cancelUnpaid(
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
