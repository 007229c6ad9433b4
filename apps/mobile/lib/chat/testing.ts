import type { Message } from '@wallet/contract';

/** A text from the other person, at noon in Seoul. */
export const messageAt = (seq: number, more: Partial<Message> = {}): Message => ({
  id: `message ${seq}`,
  threadId: 'thread',
  seq,
  revision: seq,
  senderId: 'them',
  mine: false,
  requestId: null,
  kind: 'text',
  text: `Text ${seq}`,
  amount: null,
  moneyStatus: null,
  cancelledBy: null,
  textDelivery: null,
  originId: null,
  payer: null,
  createdAt: '2027-03-02T03:00:00.000Z',
  expiresAt: null,
  remindedAt: null,
  settledAt: null,
  ...more,
});
