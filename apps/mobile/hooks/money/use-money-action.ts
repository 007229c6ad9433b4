import { onlineManager } from '@tanstack/react-query';
import { SECOND_MS, type BodyOf, type ParamsOf, type ReplyOf, type Route } from '@wallet/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CallPart } from '@/lib/api';
import { flash } from '@/lib/flash';
import { i18n } from '@/lib/i18n';
import {
  isUnanswered,
  lookUpVerdict,
  markAnswered,
  submitMoney,
  type MoneyRequest,
  type Verdict,
} from '@/lib/money-request';
import { pause } from '@/lib/pause';
import { refresh } from '@/lib/query-client';
import type { Refusal } from '@/lib/refusal';

const LOOKUP_INTERVAL_MS = 1.5 * SECOND_MS;
const LOOKUPS_BEFORE_UNKNOWN = 3;

/**
 * `confirming` waits for the PIN. `checking` follows a lost reply, and becomes `unknown` when the
 * outcome is still not found: the looking goes on, and the member may try again or leave.
 */
export type MoneyPhase =
  'idle' | 'confirming' | 'moving' | 'checking' | 'unknown' | 'refused' | 'done';

/** A route's params and body, without the PIN. */
export type MoneyContent<R extends Route> = CallPart<'params', ParamsOf<R>> &
  CallPart<'body', Omit<BodyOf<R>, 'pin'>>;

/** What `MoneyConfirm` needs of an action, whatever its route. */
export interface MoneyFlow {
  phase: MoneyPhase;
  refusal?: Refusal;
  /** Whether the confirm step is showing. */
  active: boolean;
  /** Whether money may be moving right now, so that its sheet must stay. */
  busy: boolean;
  /** Whether leaving now is sure to move nothing, which it is not after an unanswered try. */
  cancellable: boolean;
  confirm: (pin: string) => Promise<void>;
  /** From `unknown`, asks for the PIN again. The request keeps its id. */
  tryAgain: () => void;
  /** Back to `idle`, unless busy. */
  dismiss: () => void;
}

export interface MoneyAction<R extends Route> extends MoneyFlow {
  /** What is being confirmed. Build the summary from this, so that it shows what is sent. */
  content?: MoneyContent<R>;
  reply?: ReplyOf<R>;
  /** Starts the confirm step for this content. Nothing is sent before the PIN. */
  review: (content: MoneyContent<R>) => void;
}

interface MoneyHandlers<R extends Route> {
  onDone?: (reply: ReplyOf<R>) => void;
  /** Not called for a wrong PIN with tries left, which only asks again. */
  onRefused?: (refusal: Refusal) => void;
}

interface Progress<R extends Route> extends Pick<MoneyFlow, 'phase' | 'refusal'> {
  content?: MoneyContent<R>;
  reply?: ReplyOf<R>;
  /** The member had left this very request unanswered, and has now asked for it again. */
  resumed?: boolean;
}

/** The one way to call a route that takes a PIN and a request id. Show it with `MoneyConfirm`. */
export function useMoneyAction<R extends Route & Required<Pick<Route, 'requestId'>>>(
  route: R,
  { onDone, onRefused }: MoneyHandlers<R> = {}
): MoneyAction<R> {
  const [progress, setProgress] = useState<Progress<R>>({ phase: 'idle' });
  // State changes only at the next render, too late to stop a double tap.
  const sending = useRef(false);
  const { phase, content, resumed } = progress;
  const request = { route, ...content } as MoneyRequest;
  const busy = phase === 'moving' || phase === 'checking';
  const inDoubt = phase === 'checking' || phase === 'unknown';

  function conclude(verdict: Exclude<Verdict, { kind: 'unknown' }>) {
    markAnswered(request);
    void refresh('wallet');
    if (verdict.kind === 'done') {
      const reply = verdict.reply as ReplyOf<R>;
      setProgress({ phase: 'done', content, reply });
      if (resumed) flash(i18n.t('money.alreadyDone'));
      return onDone?.(reply);
    }
    // The earlier try moved nothing, so this one starts afresh.
    if (resumed) return setProgress({ phase: 'confirming', content });
    const { refusal } = verdict;
    const asksAgain = refusal.code === 'wrong_pin' && refusal.problem.triesLeft !== 0;
    setProgress({ phase: asksAgain ? 'confirming' : 'refused', content, refusal });
    if (!asksAgain) onRefused?.(refusal);
  }

  const lookUp = useEffectEvent(() => lookUpVerdict(request));
  const onLookedUp = useEffectEvent((verdict: Verdict, lookups: number) => {
    if (verdict.kind !== 'unknown') conclude(verdict);
    else if (lookups === LOOKUPS_BEFORE_UNKNOWN) setProgress({ ...progress, phase: 'unknown' });
  });

  useEffect(() => {
    let looking = inDoubt;
    void (async () => {
      for (let lookups = 1; looking; lookups++) {
        const verdict = await lookUp();
        if (looking) onLookedUp(verdict, lookups);
        if (verdict.kind !== 'unknown') return;
        await pause(LOOKUP_INTERVAL_MS);
      }
    })();
    return () => {
      looking = false;
    };
  }, [inDoubt]);

  return {
    ...progress,
    active: phase !== 'idle' && phase !== 'done',
    busy,
    cancellable: phase === 'confirming' && !isUnanswered(request),
    review(next) {
      if (busy || sending.current) return;
      const pending = isUnanswered({ route, ...next } as MoneyRequest);
      setProgress({ phase: pending ? 'checking' : 'confirming', content: next, resumed: pending });
    },
    async confirm(pin) {
      if (phase !== 'confirming' || sending.current || !onlineManager.isOnline()) return;
      sending.current = true;
      setProgress({ phase: 'moving', content });
      const verdict = await submitMoney(request, pin);
      sending.current = false;
      if (verdict.kind !== 'unknown') conclude(verdict);
      else setProgress({ phase: 'checking', content, refusal: verdict.refusal });
    },
    tryAgain() {
      if (phase === 'unknown') setProgress({ phase: 'confirming', content });
    },
    dismiss() {
      if (!busy && !sending.current) setProgress({ phase: 'idle' });
    },
  };
}
