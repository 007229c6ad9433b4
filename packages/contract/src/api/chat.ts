import { array, type InferType } from 'yup';

import {
  choiceField,
  flagField,
  idField,
  idParams,
  instantField,
  integerField,
  listOf,
  pageQuery,
  phoneField,
  proseField,
  shape,
  stringField,
  wonField,
} from '../fields';
import { defineRoutes } from '../route';
import { foldTyped } from '../typed-text';

export const MAX_TEXT_CHARACTERS = 1000;
export const MAX_SEARCH_CHARACTERS = 100;
export const MAX_NEW_NUMBERS_A_DAY = 100;
/** The tab's badge counts no further. */
export const MAX_BADGE_COUNT = 100;

/** `split` is a request for a share. `draw` only shows a result; its payer also gets a `request`. */
export const MESSAGE_KINDS = ['text', 'money', 'request', 'split', 'draw'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const MONEY_STATUSES = ['pending', 'claimed', 'paid', 'expired', 'cancelled'] as const;
export type MoneyStatus = (typeof MONEY_STATUSES)[number];

/** `skipped`: the sender had used up the day's texts to that number. */
export const TEXT_DELIVERIES = ['queued', 'sent', 'delivered', 'failed', 'skipped'] as const;
export type TextDelivery = (typeof TEXT_DELIVERIES)[number];

export const REPORT_REASONS = ['fraud', 'spam', 'abuse', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const messageFields = {
  id: idField().required(),
  threadId: idField().required(),
  /** Its place in the thread. It rises, with gaps. */
  seq: integerField().required(),
  /** The thread's revision when it last changed. Of two copies, the higher is the newer. */
  revision: integerField().required(),
  senderId: idField().required(),
  /** Whether the viewer sent it. */
  mine: flagField().required(),
  /** On the viewer's own text, so that the app can tell it from the copy that it shows meanwhile. */
  requestId: idField().nullable().defined(),
  kind: choiceField(MESSAGE_KINDS).required(),
  /** On a card, the note. */
  text: stringField().nullable().defined(),
  amount: wonField().nullable().defined(),
  /** Null on a text and on a draw's result. */
  moneyStatus: choiceField(MONEY_STATUSES).nullable().defined(),
  /** `recipient` means that it was declined. */
  cancelledBy: choiceField(['sender', 'recipient']).nullable().defined(),
  /** How the text message to a non-member fared. */
  textDelivery: choiceField(TEXT_DELIVERIES).nullable().defined(),
  /** The allowance behind `money`, the split behind `split`, or the draw behind the others. */
  originId: idField().nullable().defined(),
  /** On a draw's result, who was picked. A non-member has no name. */
  payer: shape({ isViewer: flagField().required(), name: stringField().nullable().defined() })
    .nullable()
    .defined(),
  createdAt: instantField().required(),
  expiresAt: instantField().nullable().defined(),
  remindedAt: instantField().nullable().defined(),
  /** When it was claimed, paid, cancelled or expired. */
  settledAt: instantField().nullable().defined(),
};

/** A text or a card, as the member who asks may see it. */
export const messageSchema = shape(messageFields);
export type Message = InferType<typeof messageSchema>;

/** The other person of a thread, as the member who asks may see them. */
export const counterpartSchema = shape({
  id: idField().nullable().defined(),
  standing: choiceField(['member', 'non_member', 'closed']).required(),
  /** Masked until they have written to, sent to or asked the viewer. Null for a non-member. */
  name: stringField().nullable().defined(),
  /** `010-1234-5678` if the viewer has reached them by that number, or else `010-****-5678`. */
  phoneLabel: stringField().nullable().defined(),
});
export type Counterpart = InferType<typeof counterpartSchema>;

export const threadSchema = shape({
  id: idField().required(),
  memberIds: array(idField().required()).required(),
  counterpart: counterpartSchema,
  lastMessage: messageSchema,
  lastMessageAt: instantField().required(),
  /** Rises with every new message and every change to a card. */
  revision: integerField().required(),
  unread: integerField().required(),
  /** The viewer has read the messages up to this `seq`. */
  readSeq: integerField().required(),
  peerReadSeq: integerField().required(),
  /** The newest card that waits for the viewer's answer. */
  waiting: choiceField(['money', 'request']).nullable().defined(),
  /** Whether the viewer has blocked them. Nobody is told that they are blocked. */
  blocked: flagField().required(),
  /** The viewer has never sent them money. */
  firstContact: flagField().required(),
});
export type Thread = InferType<typeof threadSchema>;

export const recipientSchema = shape({
  member: flagField().required(),
  maskedName: stringField().nullable().defined(),
  counterpart: counterpartSchema,
  threadId: idField().nullable().defined(),
  /** The viewer has never sent them money. */
  firstContact: flagField().required(),
});
export type Recipient = InferType<typeof recipientSchema>;

export const addresseeFields = { phone: phoneField(), threadId: idField() };

/** Whom something is for: a number or a thread, never both. */
export const namesOneAddressee = (to?: { phone?: unknown; threadId?: unknown }): boolean =>
  !to || (to.phone === undefined) !== (to.threadId === undefined);

export const addresseeSchema = shape(addresseeFields).test(namesOneAddressee);
export type Addressee = InferType<typeof addresseeSchema>;

const messagePage = {
  items: array(messageSchema).required(),
  next: stringField().nullable().defined(),
};
const seqText = () => stringField().matches(/^\d{1,9}$/);

export const chatRefusals = {
  to_self: 422,
  /** Text goes to members only, as do allowances. */
  members_only: 409,
  /** It does not say why, so that nobody learns that they are blocked. */
  undeliverable: 409,
  /** The sender has blocked this person. */
  unblock_first: 409,
  thread_closed: 409,
} as const;

export const chatRoutes = defineRoutes({
  lookUpRecipient: {
    method: 'POST',
    path: '/recipients/lookup',
    summary: 'Who has a number. Past the day’s new numbers it is `rate_limited`, with `until`',
    access: 'member',
    body: shape({ phone: phoneField().required() }),
    reply: recipientSchema,
  },
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'Threads, by their latest message',
    access: 'member',
    query: pageQuery,
    reply: listOf(threadSchema),
  },
  searchThreads: {
    // A POST, so that names and numbers stay out of URLs.
    method: 'POST',
    path: '/threads/search',
    summary:
      'Threads by shown name or number. A page may be short or empty and still have a `next`',
    access: 'member',
    body: shape({ query: proseField(MAX_SEARCH_CHARACTERS).required(), cursor: idField() }),
    reply: listOf(threadSchema),
  },
  readChatBadge: {
    method: 'GET',
    path: '/threads/badge',
    summary: `How many messages are unread, counted up to ${MAX_BADGE_COUNT}`,
    access: 'member',
    reply: shape({ unread: integerField().required() }),
  },
  readThread: {
    method: 'GET',
    path: '/threads/:id',
    summary: 'One thread',
    access: 'member',
    params: idParams,
    reply: threadSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'A thread’s messages. The first page’s `revision` is where catching up starts',
    access: 'member',
    params: idParams,
    query: shape({ cursor: seqText() }),
    reply: shape({ ...messagePage, revision: integerField().required() }),
  },
  listThreadChanges: {
    method: 'GET',
    path: '/threads/:id/changes',
    summary:
      'Messages that are new or changed since a revision, oldest change first. ' +
      'The next `since` is `next` while there is one, and then the thread’s `revision`',
    access: 'member',
    params: idParams,
    query: shape({ since: seqText().required() }),
    reply: shape({ ...messagePage, thread: threadSchema }),
  },
  listOpenCards: {
    method: 'GET',
    path: '/threads/:id/open-cards',
    summary: 'A thread’s pending cards, from both sides',
    access: 'member',
    params: idParams,
    query: shape({ cursor: seqText() }),
    reply: listOf(messageSchema),
  },
  sendText: {
    method: 'POST',
    path: '/messages',
    summary: 'Write to a member',
    access: 'member',
    requestId: 'optional',
    body: shape({
      to: addresseeSchema,
      text: proseField(MAX_TEXT_CHARACTERS)
        .required()
        .test({ message: 'required', test: (text = '') => foldTyped(text) !== '' }),
    }),
    reply: messageSchema,
  },
  markThreadRead: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark the messages up to a `seq` as read. The mark never moves back',
    access: 'member',
    params: idParams,
    body: shape({ seq: integerField().min(0).required() }),
  },
  blockThread: {
    method: 'PUT',
    path: '/threads/:id/block',
    summary: 'Refuse this person’s messages, requests and money',
    access: 'member',
    params: idParams,
  },
  unblockThread: {
    method: 'DELETE',
    path: '/threads/:id/block',
    summary: 'Lift a block',
    access: 'member',
    params: idParams,
  },
  reportThread: {
    method: 'POST',
    path: '/threads/:id/report',
    summary: 'Open a case about this person for a support operator',
    access: 'member',
    params: idParams,
    body: shape({ reason: choiceField(REPORT_REASONS).required() }),
  },
});
