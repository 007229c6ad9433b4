import type { Language, Phone } from '@wallet/contract';

import { announceNumberLoss } from '../identity';
import { announcePinLock, memberKey, type Changes, type Step } from '../ledger';
import { queueMail, queueText } from '../outbox';
import { newId } from '../platform/ids';
import type { Services } from '../services';
import { FRAME, NEWS } from './announcement-words';
import { loadMembership, type Membership } from './membership';
import type { SecurityEventKind } from './tables';

export function textNews(changes: Changes, to: Phone, kind: SecurityEventKind, language: Language) {
  const { sender, advice } = FRAME[language];
  queueText(changes, {
    to,
    body: `${sender} ${NEWS[kind][language]} ${advice}`,
    endsWithSupportPhone: true,
  });
}

/** Records an event, and tells the number and the e-mail address that the member has at this point. */
export function announce(changes: Changes, { member, email }: Membership, kind: SecurityEventKind) {
  const { id: memberId, phone, language } = member;
  const { sender, subject, advice } = FRAME[language];
  changes.insert('securityEvents', { id: newId(), memberId, kind, createdAt: changes.now });
  if (phone) textNews(changes, phone, kind, language);
  queueMail(changes, {
    to: email,
    subject: `${sender} ${subject}`,
    body: `${NEWS[kind][language]}\n\n${advice}`,
    endsWithSupportPhone: true,
  });
}

/** Announces a change, and ends the member's tickets, whose proofs date from before it. */
export function noteSecurityChange(
  changes: Changes,
  membership: Membership,
  kind: SecurityEventKind
) {
  announce(changes, membership, kind);
  changes.delete('tickets', { memberId: membership.memberId });
  changes.tell(membership.memberId, 'me');
}

/** The ledger and identity know no e-mail address, so they leave their news as jobs. */
export function handleAnnouncements({ jobs, runner }: Services): void {
  const announcing = (kind: SecurityEventKind) => ({
    run: ({ memberId }: { memberId: string }) =>
      runner.run({
        keys: [memberKey(memberId)],
        decide: (step) => announceOnce(step, memberId, kind),
      }),
  });
  jobs.handle(announcePinLock, announcing('pin_locked'));
  jobs.handle(announceNumberLoss, announcing('number_released'));
}

async function announceOnce(step: Step, memberId: string, kind: SecurityEventKind): Promise<void> {
  const latest = await step.db
    .selectFrom('securityEvents')
    .select('kind')
    .where('memberId', '=', memberId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  // Neither can happen again until another event has undone it, so this is the same job run twice.
  if (latest?.kind !== kind) announce(step, await loadMembership(step, memberId), kind);
}
