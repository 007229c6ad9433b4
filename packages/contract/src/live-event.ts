import type { InferType } from 'yup';

import { choiceField, idField, instantField, shape } from './fields';

export const LIVE_TOPICS = [
  'clock',
  'me',
  'wallet',
  'thread',
  'notices',
  'payment',
  'split',
  'allowances',
] as const;

/** Says only what changed, so a lost event costs nothing that a refetch does not bring back. */
export const liveEventSchema = shape({
  topic: choiceField(LIVE_TOPICS).required(),
  /** The thread, payment or split that changed. */
  id: idField(),
  /** The server's time, on `clock`, which is also the heartbeat. */
  now: instantField(),
});

export type LiveEvent = InferType<typeof liveEventSchema>;
