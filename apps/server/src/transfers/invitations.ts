import {
  formatWon,
  maskName,
  MAX_INVITATIONS_A_DAY,
  seoulDate,
  seoulDateTime,
  type Language,
  type MessageKind,
  type Won,
} from '@wallet/contract';

import type { MessageRow, SideRow } from '../chat';
import type { Step } from '../ledger';
import { queueText } from '../outbox';
import { defineJob } from '../platform/jobs/job';

type Wording = (sender: string, amount: string, deadline: string) => string;

// No note and no link, so that the text is of no use to a fraudster and a real one is easy to tell.
const WORDING: Record<Language, Record<'money' | 'request', Wording>> = {
  ko: {
    money: (sender, amount, deadline) =>
      `[쌈지] ${sender}님이 ${amount}을 보냈어요. ${deadline}까지 쌈지 앱을 설치하고 이 번호로 가입하면 받을 수 있어요.`,
    request: (sender, amount, deadline) =>
      `[쌈지] ${sender}님이 ${amount}을 요청했어요. ${deadline}까지 쌈지 앱을 설치하고 이 번호로 가입하면 확인할 수 있어요.`,
  },
  en: {
    money: (sender, amount, deadline) =>
      `[Ssamji] ${sender} sent you ${amount}. To claim it, install Ssamji and join with this number by ${deadline} KST.`,
    request: (sender, amount, deadline) =>
      `[Ssamji] ${sender} asks you for ${amount}. To answer, install Ssamji and join with this number by ${deadline} KST.`,
  },
};

/** Shows on a card, which is the subject, how far its text has got. */
export const trackInvitation = defineJob<{ subjectId: string }>('track_invitation');

/** Tells a non-member of a card by text, and returns what the card keeps of that. */
export function invite(
  step: Step,
  side: SideRow,
  card: { id: string; kind: MessageKind; amount: Won; expiresAt: Date | null }
): Pick<MessageRow, 'invitationId' | 'textDelivery'> | undefined {
  const { expiresAt } = card;
  if (!side.waitingPhone || !expiresAt) return undefined;

  const today = seoulDate(step.now);
  const sentToday = side.invitedOn === today ? side.invitationCount : 0;
  if (sentToday >= MAX_INVITATIONS_A_DAY) return { invitationId: null, textDelivery: 'skipped' };
  side.invitedOn = today;
  side.invitationCount = sentToday + 1;

  const { name, language } = step.member(side.ownerId);
  const word = WORDING[language][card.kind === 'money' ? 'money' : 'request'];
  const deadline = seoulDateTime(expiresAt);
  const invitationId = queueText(step, {
    to: side.waitingPhone,
    body: word(maskName(name), formatWon(card.amount, language), deadline),
    deadline: expiresAt,
    onChange: { job: trackInvitation, subjectId: card.id },
  });
  return { invitationId, textDelivery: 'queued' };
}
