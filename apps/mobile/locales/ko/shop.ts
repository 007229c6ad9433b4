import type { couponsRefusals } from '@wallet/contract';

import type { WordsFor } from '../gather';

export const shop = {
  catalogue: '쿠폰·상품권',
  empty: '지금 판매 중인 상품이 없어요',
  emptyHint: '새 쿠폰과 상품권이 들어오면 여기에 보여요.',
  saving: '{{percent}}% 할인',
  detail: '상품 정보',
  faceValue: '사용 가능 금액',
  validity: '유효 기간',
  validDays_one: '구매 후 {{count}}일',
  validDays_other: '구매 후 {{count}}일',
  howToUse: '쌈지 잔액으로 결제돼요. 매장에서 내 쿠폰함의 쿠폰 번호를 보여 주세요.',
  buy: '{{price, won}} 구매하기',
  confirm: '이대로 구매할까요?',
  bought: '쿠폰함에 담았어요',
  mine: {
    title: '내 쿠폰함',
    empty: '아직 쿠폰이 없어요',
    emptyHint: '쇼핑에서 산 쿠폰과 상품권이 여기에 모여요.',
    terms: '{{faceValue, won}}권 · {{expiresAt, date}}까지',
    statuses: { unused: '사용 가능', used: '사용 완료', expired: '기간 만료' },
    copy: '쿠폰 번호 복사',
    markUsed: '사용 완료로 표시',
    markTitle: '사용 완료로 표시할까요?',
    markMessage: '{{title}}\n한 번 표시하면 되돌릴 수 없어요.',
  },
  refusals: { coupon_expired: '유효 기간이 지난 쿠폰이에요.' } satisfies WordsFor<
    keyof typeof couponsRefusals
  >,
  reasons: {},
};
