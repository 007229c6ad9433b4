import { routes } from '@wallet/contract';

import { actTowardParticipants, readCard, viewerOf } from '../chat';
import type { Api } from '../platform/http/api';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { runDraw, toDraw } from './draw';

export function mountDraws(api: Api, services: Services): void {
  api.handle(routes.createDraw, (call) =>
    actTowardParticipants(services, call, (step, pairs) =>
      runDraw(step, call.caller.memberId, pairs, call.body.amount)
    )
  );

  api.handle(routes.readDraw, async ({ caller, params: { id } }) => {
    const viewer = viewerOf(services, caller);
    const draw = (await viewer.find('draws', { ownerId: viewer.id, id })) ?? refuse('not_found');
    return toDraw(draw, await Promise.all(draw.cardIds.map((cardId) => readCard(viewer, cardId))));
  });
}
