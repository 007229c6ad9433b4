import { routes } from '@wallet/contract';

import { viewerOf } from '../chat';
import { pageById } from '../platform/database/page-by-id';
import type { Api } from '../platform/http/api';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { cancelUnpaid, createSplit } from './split';
import { showSplit } from './tracker';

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
