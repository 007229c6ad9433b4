import type { AllowancesFieldReason, allowancesRefusals } from '@wallet/contract';

import type { WordsFor } from '../gather';

export const allowance = {
  add: '용돈 예약',
  edit: '용돈 예약 변경',
  empty: '예약한 용돈이 없어요',
  emptyHint: '날짜만 정해 두면 한 번, 매주, 매월 알아서 보내 드려요.',
  choose: '받는 분 고르기',
  to: '받는 분',
  when: '보내는 주기',
  day: '보내는 날',
  schedules: { once: '한 번', weekly: '매주', monthly: '매월' },
  timings: { once: '한 번만', weekly: '매주 {{weekday}}', monthly: '매월 {{day}}일' },
  next: '다음 송금일',
  nextAt: '{{at, moment}}에 보내요.',
  nextOn: '{{nextRun, date}} 송금 예정',
  retryOn: '송금 실패 · {{nextRun, day}} 재시도',
  shortMonths: '이 날짜가 없는 달에는 말일에 보내요.',
  terms: '보내는 날 잔액이 부족하면 알려 드리고, 다음 날 한 번 더 보내 볼게요.',
  submit: '{{amount, won}} 예약하기',
  submitEmpty: '예약하기',
  confirm: '이대로 예약할까요?',
  stop: '예약 취소하기',
  stopTitle: '용돈 예약을 취소할까요?',
  stopMessage: '앞으로는 보내지 않아요. 이미 보낸 용돈은 그대로예요.',
  outcomes: {
    scheduled: '용돈을 예약했어요',
    changed: '예약을 변경했어요',
    stopped: '예약을 취소했어요',
  },
  refusals: { allowance_ended: '이미 끝난 용돈 예약이에요.' } satisfies WordsFor<
    keyof typeof allowancesRefusals
  >,
  reasons: {
    date_passed: '용돈은 오전 9시에 보내요. 이후 날짜를 골라 주세요.',
  } satisfies WordsFor<AllowancesFieldReason>,
};
