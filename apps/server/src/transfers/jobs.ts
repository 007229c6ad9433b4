import { reviseMessage, selectPendingCards } from '../chat';
import type { Step } from '../ledger';
import type { Services } from '../services';
import { expire } from './acts';
import { expireCard, findCard, keysOfCard, lockCard, type Card, type LockedCard } from './cards';
import { trackInvitation } from './invitations';

export function handleCardJobs(services: Services): void {
  services.jobs.handle(expireCard, { run: ({ cardId }) => expireIfPending(services, cardId) });
  services.jobs.handle(trackInvitation, {
    run: ({ subjectId }) =>
      changeCard(services, subjectId, (card) => card.textDelivery !== null, copyDelivery),
  });
}

/** Jobs that are due together run in any order, so one that spends a member's money calls this. */
export async function refundOverdueHolds(services: Services, senderId: string): Promise<void> {
  const { find, db, clock } = services;
  const wallet = await find('wallets', { memberId: senderId }, ['reserved']);
  if (!wallet?.reserved) return;
  const overdue = await selectPendingCards(db)
    .where('senderId', '=', senderId)
    .where('kind', '=', 'money')
    .where('expiresAt', '<=', clock.now())
    .execute();
  for (const { id } of overdue) await expireIfPending(services, id);
}

const expireIfPending = (services: Services, cardId: string) =>
  changeCard(services, cardId, (card) => card.moneyStatus === 'pending', expire);

/** `applies` is asked under the keys too, so a job that runs twice or loses a race does nothing. */
async function changeCard(
  { find, runner }: Services,
  cardId: string,
  applies: (card: Card) => boolean,
  change: (step: Step, locked: LockedCard) => unknown
): Promise<void> {
  const seen = await findCard(find, cardId);
  if (!seen || !applies(seen)) return;
  await runner.run({
    keys: await keysOfCard(find, seen),
    async decide(step) {
      const card = await findCard(step.find, cardId);
      if (card && applies(card)) await change(step, await lockCard(step, card));
    },
  });
}

async function copyDelivery(step: Step, { card, pair }: LockedCard): Promise<void> {
  const text = card.invitationId && (await step.find('texts', { id: card.invitationId }));
  if (text && text.state !== card.textDelivery) {
    reviseMessage(step, pair, card, { textDelivery: text.state });
  }
}
