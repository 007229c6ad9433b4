import { HOUR_MS, PERMIT_WAIT_MS, type Language } from '@wallet/contract';

import type { SecurityEventKind } from './tables';

const PERMIT_WAIT_HOURS = PERMIT_WAIT_MS / HOUR_MS;

// None names a person or an amount, as a number may have changed hands unnoticed.
export const NEWS: Record<SecurityEventKind, Record<Language, string>> = {
  password_changed: { ko: '비밀번호가 바뀌었습니다.', en: 'Your password was changed.' },
  pin_changed: { ko: 'PIN이 바뀌었습니다.', en: 'Your PIN was changed.' },
  email_changed: { ko: '이메일 주소가 바뀌었습니다.', en: 'Your e-mail address was changed.' },
  number_changed: {
    ko: '지갑의 휴대폰 번호가 바뀌었습니다.',
    en: "Your wallet's number was changed.",
  },
  number_released: {
    ko: '쓰시던 번호가 지갑에서 해제되었습니다. 앱에서 새 번호를 등록해 주세요.',
    en: 'Your former number no longer reaches your wallet. Add your new one in the app.',
  },
  name_changed: { ko: '지갑의 이름이 바뀌었습니다.', en: 'The name on your wallet was changed.' },
  name_recorded: {
    ko: '고객센터가 개명을 접수했습니다. 앱에서 새 이름으로 본인 확인을 해 주세요.',
    en: 'Support has recorded your new name. Verify it in the app.',
  },
  pin_locked: {
    ko: 'PIN을 여러 번 틀려 지갑이 잠겼습니다. PIN을 재설정하면 풀립니다.',
    en: 'Too many wrong PINs have locked your wallet. Reset the PIN to lift this lock.',
  },
  owner_locked: { ko: '요청에 따라 지갑을 잠갔습니다.', en: 'Your wallet was locked on request.' },
  operator_locked: { ko: '고객센터가 지갑을 잠갔습니다.', en: 'Support has locked your wallet.' },
  lock_lifted: {
    ko: '지갑의 잠금 한 건이 해제되었습니다.',
    en: 'A lock on your wallet was lifted.',
  },
  reset_permitted: {
    ko: `${PERMIT_WAIT_HOURS}시간 뒤부터 비밀번호와 PIN을 재설정할 수 있습니다. 비밀번호로 로그인하면 취소됩니다.`,
    en: `Your password and PIN can be reset in ${PERMIT_WAIT_HOURS} hours. Logging in with your password cancels this.`,
  },
  permit_cancelled: {
    ko: '로그인이 확인되어 비밀번호와 PIN의 재설정 허가를 취소했습니다.',
    en: 'A login has cancelled the permit to reset your password and PIN.',
  },
  closed: { ko: '지갑이 해지되었습니다.', en: 'Your wallet was closed.' },
};

export const FRAME: Record<Language, { sender: string; subject: string; advice: string }> = {
  ko: {
    sender: '[쌈지]',
    subject: '보안 알림',
    advice: '모르는 일이라면 바로 고객센터로 전화해 주세요.',
  },
  en: {
    sender: 'Ssamji:',
    subject: 'Security notice',
    advice: 'If you did not expect this, call support now:',
  },
};
