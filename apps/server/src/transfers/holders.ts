import { adoptThreads, selectOpenCards } from '../chat';
import { numberKey, type Member, type Step } from '../ledger';
import { cancel } from './acts';
import { isCard } from './cards';

/** Gives a member the open cards that wait for the number which they have just taken. */
export async function handOverCards(
  step: Step,
  { id, phone }: Pick<Member, 'id' | 'phone'>
): Promise<void> {
  if (!phone) throw new Error('Cards are handed over once the member has the number');
  // A send to the number holds this key too, so it comes wholly before or wholly after.
  step.hold(numberKey(phone));
  const waiting = await step.db
    .selectFrom('threadSides')
    .selectAll()
    .where('waitingPhone', '=', phone)
    .execute();
  const fromOthers = waiting.filter(({ ownerId }) => ownerId !== id);
  await adoptThreads(step, id, fromOthers);

  // Nobody sends to themselves, so what they sent to the number before it was theirs comes back.
  const own = waiting.find(({ ownerId }) => ownerId === id);
  if (!own) return;
  const cards = await selectOpenCards(step.db, step.now)
    .where('threadId', '=', own.threadId)
    .execute();
  for (const card of cards.filter(isCard)) cancel(step, { card, pair: { own } });
}

/** Whether any card from or to a member still waits for an answer. */
export async function hasOpenCards(step: Step, memberId: string): Promise<boolean> {
  const cards = await Promise.all(
    (['senderId', 'recipientId'] as const).map((party) =>
      selectOpenCards(step.db, step.now).where(party, '=', memberId).limit(1).executeTakeFirst()
    )
  );
  return cards.some(isCard);
}
