import { routes } from '@wallet/contract';

import { actToward, readCard, selectOpenCards, showCard, toMessage, viewerOf } from '../chat';
import { pageById } from '../platform/database/page-by-id';
import type { Api } from '../platform/http/api';
import type { Services } from '../services';
import { actOnCard } from './acts';
import { openCard } from './cards';
import { handleCardJobs } from './jobs';
import { guardRepeat, requireRoomForRequest, sendMoney } from './send';

export function mountTransfers(api: Api, services: Services): void {
  handleCardJobs(services);

  api.handle(routes.sendMoney, (call) => {
    const { to, amount, note, confirmRepeat } = call.body;
    return actToward(services, call, to, (step, pair) => {
      guardRepeat(pair.own, amount, step.now, confirmRepeat);
      const card = sendMoney(step, pair, { amount, text: note });
      return toMessage(card, card.senderId, step.now);
    });
  });

  api.handle(routes.requestMoney, (call) => {
    const { to, amount, note } = call.body;
    return actToward(services, call, to, async (step, pair) => {
      await requireRoomForRequest(step, pair);
      const card = openCard(step, pair, { kind: 'request', amount, text: note });
      return toMessage(card, card.senderId, step.now);
    });
  });

  api.handle(routes.claimCard, (call) => actOnCard(services, call, 'claim'));
  api.handle(routes.payCard, (call) => actOnCard(services, call, 'pay'));
  api.handle(routes.cancelCard, (call) => actOnCard(services, call, 'cancel'));
  api.handle(routes.declineCard, (call) => actOnCard(services, call, 'decline'));
  api.handle(routes.remindCard, (call) => actOnCard(services, call, 'remind'));

  api.handle(routes.readCard, ({ caller, params }) =>
    readCard(viewerOf(services, caller), params.id)
  );

  api.handle(routes.listWaitingMoney, async ({ caller, query }) => {
    const viewer = viewerOf(services, caller);
    const waiting = selectOpenCards(viewer.db, viewer.now)
      .where('recipientId', '=', viewer.id)
      .where('kind', '=', 'money');
    const { items, next } = await pageById(waiting, query.cursor);
    return { items: await Promise.all(items.map((card) => showCard(viewer, card))), next };
  });
}
