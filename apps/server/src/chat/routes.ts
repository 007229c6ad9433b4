import { maskName, routes, type Recipient } from '@wallet/contract';

import type { MemberCall, Step } from '../ledger';
import type { Api } from '../platform/http/api';
import { refuse } from '../platform/refusal';
import type { Services } from '../services';
import { postMessage } from './messages';
import { sweepNewNumbers } from './new-numbers';
import { markRead, report, setBlocked } from './own-side';
import { listChanges, listMessages, listOpenCards } from './pages';
import { peerOf, requireSide, type Pair } from './pairs';
import { actToward } from './reach';
import { searchThreads } from './search';
import type { SideRow } from './tables';
import { countUnread, listThreads, showThread } from './threads';
import { counterpartIn, toMessage, viewerOf } from './views';

export function mountChat(api: Api, services: Services): void {
  mountReads(api, services);
  mountOwnSide(api, services);
  sweepNewNumbers(services);

  api.handle(routes.lookUpRecipient, (call) => actToward(services, call, call.body, toRecipient));

  api.handle(routes.sendText, (call) =>
    actToward(services, call, call.body.to, (step, pair) => {
      if (!pair.peer) refuse('members_only');
      const { body, requestId } = call;
      const message = postMessage(step, pair, { kind: 'text', text: body.text, requestId });
      return toMessage(message, message.senderId, step.now);
    })
  );
}

function toRecipient(step: Step, pair: Pair): Recipient {
  const peer = peerOf(step, pair);
  return {
    member: peer !== undefined,
    maskedName: peer ? maskName(peer.name) : null,
    counterpart: counterpartIn(step, pair),
    threadId: pair.own.lastMessageId && pair.own.threadId,
    firstContact: !pair.own.hasSentMoney,
  };
}

function mountReads(api: Api, services: Services): void {
  api.handle(routes.listThreads, ({ caller, query }) =>
    listThreads(viewerOf(services, caller), query.cursor)
  );
  api.handle(routes.searchThreads, ({ caller, body }) =>
    searchThreads(viewerOf(services, caller), body)
  );
  api.handle(routes.readChatBadge, async ({ caller }) => ({
    unread: await countUnread(viewerOf(services, caller)),
  }));
  api.handle(routes.readThread, async ({ caller, params }) => {
    const side = await requireSide(services.find, caller.memberId, params.id);
    return showThread(viewerOf(services, caller), side);
  });
  api.handle(routes.listMessages, ({ caller, params, query }) =>
    listMessages(viewerOf(services, caller), params.id, query.cursor)
  );
  api.handle(routes.listOpenCards, ({ caller, params, query }) =>
    listOpenCards(viewerOf(services, caller), params.id, query.cursor)
  );
  api.handle(routes.listThreadChanges, ({ caller, params, query }) =>
    listChanges(viewerOf(services, caller), params.id, Number(query.since))
  );
}

function mountOwnSide(api: Api, { act }: Services): void {
  const actOnSide = (
    call: MemberCall & { params: { id: string } },
    decide: (step: Step, side: SideRow) => void | Promise<void>
  ) =>
    act(call, {
      decide: async (step, { id }) =>
        decide(step, await requireSide(step.find, id, call.params.id)),
    });

  api.handle(routes.markThreadRead, (call) =>
    actOnSide(call, (step, side) => markRead(step, side, call.body.seq))
  );
  api.handle(routes.blockThread, (call) =>
    actOnSide(call, (step, side) => setBlocked(step, side, true))
  );
  api.handle(routes.unblockThread, (call) =>
    actOnSide(call, (step, side) => setBlocked(step, side, false))
  );
  api.handle(routes.reportThread, (call) =>
    actOnSide(call, (step, side) => report(step, side, call.body.reason))
  );
}
