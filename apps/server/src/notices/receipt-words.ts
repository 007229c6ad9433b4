import { formatWon, groupDigits, seoulDateTime, type Language } from '@wallet/contract';

import type { Mail } from '../gateways';
import type { TransactionRow } from '../ledger';

const WORDS = {
  ko: {
    topup: '[쌈지] 충전 영수증',
    payment: '[쌈지] 결제 영수증',
    coupon: '[쌈지] 쿠폰 구매 영수증',
    amount: '금액',
    discount: '할인',
    points: '적립 포인트',
    time: '일시',
    id: '거래 번호',
    support: '고객센터',
  },
  en: {
    topup: '[Ssamji] Top-up receipt',
    payment: '[Ssamji] Payment receipt',
    coupon: '[Ssamji] Coupon receipt',
    amount: 'Amount',
    discount: 'Discount',
    points: 'Points earned',
    time: 'Time in Korea',
    id: 'Transaction',
    support: 'Support',
  },
};

export type Receipted = TransactionRow & { type: 'topup' | 'payment' | 'coupon' };

export const isReceipted = (line: TransactionRow): line is Receipted => line.type in WORDS.en;

/** A mailbox is no proof of who reads it, so a receipt holds no balance and no coupon code. */
export function writeReceipt(
  line: Receipted,
  language: Language,
  supportPhone: string
): Omit<Mail, 'to'> {
  const words = WORDS[language];
  const lines = [
    line.label,
    `${words.amount}: ${formatWon(line.amount, language)}`,
    line.discount > 0 && `${words.discount}: ${formatWon(line.discount, language)}`,
    line.pointsEarned > 0 && `${words.points}: ${groupDigits(line.pointsEarned)}`,
    `${words.time}: ${seoulDateTime(line.createdAt)}`,
    `${words.id}: ${line.id}`,
    `${words.support}: ${supportPhone}`,
  ];
  return { subject: words[line.type], body: lines.filter(Boolean).join('\n') };
}
