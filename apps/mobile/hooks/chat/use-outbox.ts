import { notifyManager } from '@tanstack/react-query';
import { chatRefusals } from '@wallet/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { hasArrived, type UnsentText } from '@/lib/chat/thread-rows';
import { isRefusal } from '@/lib/refusal';
import { onSessionEnd } from '@/lib/session';
import { sendText } from '@/services/chat.service';

import type { Conversation } from './use-conversation';

// Outside the screen, so that a text goes on its way, or waits as failed, after the member leaves.
const useUnsent = create<{ texts: UnsentText[] }>(() => ({ texts: [] }));

const change = (edit: (texts: UnsentText[]) => UnsentText[]) =>
  useUnsent.setState(({ texts }) => ({ texts: edit(texts) }));

const discard = (gone: UnsentText) => change((texts) => texts.filter((text) => text !== gone));

const isUnsent = (text: UnsentText) => useUnsent.getState().texts.includes(text);

onSessionEnd(() => change(() => []));

/** Each text waits for the one before it, so that they arrive in the order written. */
let lastDelivery = Promise.resolve();

/** The server would give such an answer again to the same id, even once its cause is gone. */
const isFinal = (failure: unknown) =>
  isRefusal(failure) && (failure.code in chatRefusals || failure.code === 'locked');

/** The texts to one person that the server does not have yet. */
export function useOutbox({ person, timeline, keep }: Conversation) {
  const unsent = useUnsent(
    useShallow(({ texts }) => texts.filter(({ personKey }) => personKey === person.key))
  );
  useEffect(
    () => unsent.filter((text) => hasArrived(text, timeline)).forEach(discard),
    [unsent, timeline]
  );

  async function deliver(sent: UnsentText) {
    if (!isUnsent(sent)) return;
    try {
      keep(await sendText(person.to, sent.text, sent.requestId));
      // In the same turn as the timeline tells its readers, so that the bubble never blinks.
      notifyManager.schedule(() => discard(sent));
    } catch (failure) {
      change((texts) => texts.map((text) => (text === sent ? { ...sent, failure } : text)));
    }
  }

  function send(text: string, requestId: string = randomUUID()) {
    const sent = { requestId, personKey: person.key, text };
    change((texts) => [...texts, sent]);
    lastDelivery = lastDelivery.then(() => deliver(sent));
  }

  function resend(failed: UnsentText) {
    if (!isUnsent(failed)) return;
    discard(failed);
    send(failed.text, isFinal(failed.failure) ? undefined : failed.requestId);
  }

  return { unsent, send, resend, discard };
}

export type Outbox = ReturnType<typeof useOutbox>;
