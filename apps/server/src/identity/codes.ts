import {
  after,
  CODE_LENGTH,
  CODE_LIFE_MS,
  MINUTE_MS,
  RESEND_WAIT_MS,
  type Language,
  type Phone,
} from '@wallet/contract';

import type { Step } from '../ledger';
import { queueText } from '../outbox';
import type { Keyring } from '../platform/keyring';
import { randomDigits } from '../platform/random-digits';
import { codeCounters } from './limits';
import type { CodePurpose } from './tables';
import { counterKeys, countTry, requireTry, type View } from './tries';

/** All that is kept of a one-time code. */
export interface SentCode {
  digest: string;
  textId: string;
  sentAtMs: number;
}

interface CodeOrder {
  /** What the code is bound to. It is wrong for anything else. */
  ownerId: string;
  phone: Phone;
  purpose: CodePurpose;
  language: Language;
  address: string;
}

const USES: Record<CodePurpose, Record<Language, string>> = {
  join: { ko: '가입', en: 'to join' },
  guardian: {
    ko: '만 14세 미만 가입 보호자 동의',
    en: 'to consent, as guardian, to a child joining',
  },
  reset_password: { ko: '비밀번호 재설정', en: 'to reset your password' },
  reset_pin: { ko: 'PIN 재설정', en: 'to reset your PIN' },
  reset_both: { ko: '비밀번호와 PIN 재설정', en: 'to reset your password and PIN' },
  lock: { ko: '지갑 잠금', en: 'to lock your wallet' },
  unlock: { ko: '잠금 해제', en: 'to unlock your wallet' },
  change_number: { ko: '번호 변경', en: 'to move your wallet to this number' },
  change_name: { ko: '이름 변경', en: 'to change your name' },
};

const LIFE_MINUTES = CODE_LIFE_MS / MINUTE_MS;

const WORDING: Record<Language, (code: string, use: string) => string> = {
  ko: (code, use) =>
    `[쌈지] ${use} 인증번호 ${code} (${LIFE_MINUTES}분 유효). 누구에게도 알려 주지 마세요.`,
  en: (code, use) =>
    `Ssamji: ${code} is your code ${use}. It lasts ${LIFE_MINUTES} minutes. Never share it with anyone.`,
};

export async function sendCode(step: Step, keyring: Keyring, order: CodeOrder): Promise<SentCode> {
  const { ownerId, phone, purpose, language, address } = order;
  const counters = codeCounters({ subject: phone, purpose, address });
  step.hold(...counterKeys(counters));
  await requireTry(step, counters);
  await countTry(step, counters);

  const code = randomDigits(CODE_LENGTH);
  const textId = queueText(step, {
    to: phone,
    body: { sealed: await keyring.seal(WORDING[language](code, USES[purpose][language])) },
    deadline: after(step.now, CODE_LIFE_MS),
  });
  return { digest: keyring.digest(ownerId, code), textId, sentAtMs: step.now.getTime() };
}

export const codeExpiresAt = ({ sentAtMs }: SentCode): Date => new Date(sentAtMs + CODE_LIFE_MS);
export const codeResendAt = ({ sentAtMs }: SentCode): Date => new Date(sentAtMs + RESEND_WAIT_MS);

export async function deliveryOf({ find }: View, { textId }: SentCode) {
  const state = (await find('texts', { id: textId }))?.state;
  return state === 'delivered' || state === 'failed' ? state : 'sending';
}
