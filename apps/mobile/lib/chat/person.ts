import type { Addressee, Counterpart, Phone, Recipient, Thread } from '@wallet/contract';

import { i18n } from '../i18n';

/** Someone whom the member can reach, with or without a thread so far. */
export interface Person {
  /** The same whether they were found by number or among the threads. */
  key: string;
  to: Addressee;
  counterpart: Counterpart;
  threadId: string | null;
  /** The member has never sent them money. */
  firstContact: boolean;
}

/** A non-member goes by their number. */
export const nameOf = ({ name, phoneLabel }: Counterpart): string => name ?? phoneLabel ?? '';

/** The line under a name: a member's number, or why there is none. */
export const captionOf = ({ standing, phoneLabel }: Counterpart): string | undefined =>
  standing === 'member' ? (phoneLabel ?? undefined) : i18n.t(`chat.people.${standing}`);

const keyOf = (counterpart: Counterpart) => counterpart.id ?? nameOf(counterpart);

export const personOfThread = ({ id: threadId, counterpart, firstContact }: Thread): Person => ({
  key: keyOf(counterpart),
  to: { threadId },
  counterpart,
  threadId,
  firstContact,
});

export const personAtNumber = (
  phone: Phone,
  { threadId, counterpart, firstContact }: Recipient
): Person => ({
  key: keyOf(counterpart),
  // A thread stays with the person whose name was shown, whereas a number can change hands.
  to: threadId ? { threadId } : { phone },
  counterpart,
  threadId,
  firstContact,
});
