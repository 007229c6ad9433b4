import type { InferType } from 'yup';

import {
  choiceField,
  flagField,
  idField,
  instantField,
  listOf,
  pageQuery,
  shape,
  stringField,
  wonField,
} from '../fields';
import type { RefusalCode } from '../refusals';
import { defineRoutes } from '../route';

export const NOTICE_KINDS = [
  'topup_done',
  'topup_failed',
  'topup_reversed',
  'hold_refunded',
  /** A card waits for the member's answer. */
  'card_reminder',
  /** The run is tried once more the next day. */
  'allowance_failed',
  /** The second try failed too. */
  'allowance_skipped',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const noticeSchema = shape({
  id: idField().required(),
  kind: choiceField(NOTICE_KINDS).required(),
  amount: wonField().required(),
  /** The top-up's transaction, the card's thread, or the allowance. */
  subjectId: idField().required(),
  /** What an allowance's run was refused with. */
  cause: stringField<RefusalCode>().nullable().defined(),
  unread: flagField().required(),
  createdAt: instantField().required(),
});
export type Notice = InferType<typeof noticeSchema>;

export const noticesRoutes = defineRoutes({
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'What happened while the member was away. The unread ones come first',
    access: 'member',
    query: pageQuery,
    reply: listOf(noticeSchema),
  },
  markNoticesRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Marks a notice, and all before it, as read',
    access: 'member',
    body: shape({ throughId: idField().required() }),
  },
});
