import type { PaymentsFieldReason, paymentsRefusals } from '@wallet/contract';

import type { WordsFor } from '../gather';

export const pay = {
  code: {
    show: '결제 코드 보기',
    renew: '새 코드 받기',
    hidden: '바코드·QR로 결제해요',
    hiddenHint: 'PIN을 입력하면 3분 동안 한 번 쓸 수 있는 코드가 나와요.',
    expired: '결제 코드가 만료됐어요',
    expiredHint: '새 코드를 받아 다시 보여 주세요.',
    showAtTill: '계산대에 보여 주세요',
    timeLeft: '남은 시간',
    barcode: '결제 바코드',
    qr: '결제 QR 코드',
  },
  scan: {
    title: '매장 QR 스캔',
    aim: '계산대의 QR 코드를 네모 안에 맞춰 주세요.',
    again: '다시 스캔하기',
    noCamera: '카메라를 쓸 수 없어요. 대신 내 결제 코드를 계산대에 보여 주세요.',
    confirm: '이대로 결제할까요?',
    toPay: '결제 금액',
  },
  partners: {
    title: '제휴 가맹점',
    category: '업종',
    categories: {
      all: '전체',
      convenience: '편의점',
      bakery: '베이커리',
      cafe: '카페',
      cinema: '영화관',
      beauty: '뷰티',
      books: '서점',
      pizza: '피자',
      shopping: '쇼핑',
      sandwich: '샌드위치',
    },
    withPoints: '{{kind}} · 포인트 적립',
    discount: '{{discountRate}}% 할인',
    discountTerms: '할인은 매장에서 정한 행사 상품에만 적용돼요.',
    more: '더 보기',
    empty: '아직 가맹점이 없어요',
    emptyHint: '다른 업종을 골라 보세요.',
  },
  points: {
    title: '포인트 카드',
    none: '연결된 포인트 카드가 없어요',
    terms: '적립 가맹점에서 결제하면 1,000원마다 1P가 자동으로 쌓여요.',
    number: '포인트 카드 번호',
    link: '포인트 카드 연결하기',
    linked: '연결됨',
    prompt: '포인트가 적립되는 매장이에요. 카드를 연결하면 다음 결제부터 쌓여요.',
    unlinkTitle: '포인트 카드 연결을 해제할까요?',
    unlinkMessage: '이미 쌓인 포인트는 그대로 남고, 다음 결제부터 적립되지 않아요.',
  },
  refusals: {
    code_expired_qr: '시간이 지난 QR 코드예요. 매장에 새 코드를 요청해 주세요.',
    code_used: '이미 결제된 QR 코드예요.',
    merchant_suspended: '지금은 이 매장에서 쌈지로 결제할 수 없어요.',
    points_unavailable: '포인트 제휴사와 연결이 원활하지 않아요. 잠시 후 다시 시도해 주세요.',
  } satisfies Omit<WordsFor<keyof typeof paymentsRefusals>, 'code_expired'>,
  reasons: {
    not_merchant_qr: '쌈지 가맹점의 결제 QR 코드가 아니에요.',
  } satisfies WordsFor<PaymentsFieldReason>,
};
