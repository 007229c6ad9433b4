import type { SplitsFieldReason } from '@wallet/contract';

import type { WordsFor } from '../gather';

export const split = {
  total: '총 금액',
  ways: { even: '1/N 하기', custom: '직접 입력' },
  chosenWay: '{{label}}, 선택됨',
  wayHints: {
    even: '나누어떨어지지 않는 금액은 내 몫에 더해요.',
    custom: '각자의 몫을 더하면 총 금액과 같아야 해요. 내 몫은 0원이어도 돼요.',
  },
  ownShare: '내 몫',
  shareOf: '{{name}}님의 몫',
  short: '총 금액까지 {{amount, won}} 남았어요',
  over: '총 금액보다 {{amount, won}} 많아요',
  submit: '{{amount, won}} 정산 요청하기',
  submitEmpty: '정산 요청하기',
  confirm_one: '{{count}}명에게 요청할까요?',
  confirm_other: '{{count}}명에게 요청할까요?',
  asked: '받을 금액',
  party: {
    title: '함께하는 사람 {{size}}/{{max}}',
    me: '나',
    choose: '함께할 사람 고르기',
    change: '추가하거나 빼기',
    remove: '{{name}} 빼기',
    full: '나를 포함해 {{max}}명까지 함께할 수 있어요.',
  },
  all: {
    title: '정산 내역',
    empty: '아직 정산한 적이 없어요',
    emptyHint: '정산을 요청하면 누가 보냈는지 여기서 볼 수 있어요.',
  },
  tracker: {
    title: '정산 현황',
    shares: '각자의 몫',
    settledShare: '완료',
    paid: '{{size}}명 중 {{paid}}명 완료',
    unpaid: '남은 금액 {{unpaid, won}}',
    statuses: { open: '정산 중', settled: '정산 완료', cancelled: '종료됨' },
    stop: '정산 그만하기',
    stopTitle: '정산을 그만할까요?',
    stopMessage: '아직 받지 못한 요청은 취소돼요. 이미 받은 돈은 그대로예요.',
  },
  refusals: {},
  reasons: {
    shares_incomplete: '모든 사람의 몫을 입력해 주세요.',
    shares_sum: '각자의 몫을 더한 금액이 총 금액과 달라요.',
    share_out_of_range: '한 사람에게 {{min, won}}부터 {{max, won}}까지 요청할 수 있어요.',
  } satisfies WordsFor<SplitsFieldReason>,
};
