import { LIVE_TOPICS, type LiveEvent } from '@wallet/contract';

import { refresh } from './query-client';
import { noteServerTime } from './server-clock';

export interface LiveListener {
  onEvent?: (event: LiveEvent) => void;
  /** Events may have been missed: the stream has reconnected, or the app is in front again. */
  onCatchUp?: () => void;
}

const listeners = new Set<LiveListener>();

export function listenLive(listener: LiveListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function deliverEvent(event: LiveEvent): void {
  if (event.now) noteServerTime(event.now);
  void refresh(event.topic, event.id);
  listeners.forEach(({ onEvent }) => onEvent?.(event));
}

/** Reads again all that a live event could have changed. */
export function catchUp(): void {
  LIVE_TOPICS.forEach((topic) => void refresh(topic));
  listeners.forEach(({ onCatchUp }) => onCatchUp?.());
}
