import type { TransfersFieldReason, transfersRefusals } from '@wallet/contract';

import type { WordsFor } from '../gather';

export const transfer = {
  money: {
    title: '송금하기',
    amount: '보낼 금액',
    submit: '{{amount, won}} 보내기',
    nonMember: '문자로 알려 드려요. 7일 안에 가입해서 받지 않으면 돌려드려요.',
  },
  request: {
    title: '요청하기',
    amount: '요청할 금액',
    submit: '{{amount, won}} 요청하기',
    nonMember: '문자로 알려 드려요. 7일 안에 가입하면 요청을 볼 수 있어요.',
  },
  noteField: '메모 (선택)',
  funds: '잔액 {{balance, won}} · 오늘 남은 한도 {{remaining, won}}',
  firstContact: '처음 보내는 분이에요. 이름과 번호를 꼭 확인해 주세요.',
  firstNumber: '처음 보내는 번호이니 꼭 확인해 주세요',
  sendAgain: '{{amount, won}} 한 번 더 보내기',
  titles: {
    money: { mine: '보낸 돈', theirs: '나에게 온 돈' },
    allowance: { mine: '보낸 용돈', theirs: '나에게 온 용돈' },
    request: { mine: '보낸 요청', theirs: '받은 요청' },
    split: { mine: '정산 요청', theirs: '정산할 내 몫' },
    drawn: { mine: '상대방이 낼 차례', theirs: '내가 낼 차례' },
    draw: { mine: '누가 낼까 결과', theirs: '누가 낼까 결과' },
  },
  chips: {
    waiting: '받기 대기',
    claimed: '받기 완료',
    requested: '요청 중',
    paid: '송금 완료',
    expired: '기간 만료',
    cancelled: '취소됨',
    declined: '거절됨',
  },
  lines: {
    money: {
      pending: {
        mine: '기간 안에 받지 않으면 돌려드려요.',
        theirs: '받기를 눌러야 내 지갑에 들어와요.',
      },
      done: { mine: '상대방 지갑에 들어갔어요.', theirs: '내 지갑에 들어왔어요.' },
      expired: {
        mine: '받지 않아 내 지갑으로 돌아왔어요.',
        theirs: '기간이 지나 보낸 분에게 돌아갔어요.',
      },
      cancelled: { mine: '취소해서 내 지갑으로 돌아왔어요.', theirs: '보낸 분이 취소했어요.' },
      declined: {
        mine: '상대방이 거절해 내 지갑으로 돌아왔어요.',
        theirs: '거절해서 보낸 분에게 돌아갔어요.',
      },
    },
    request: {
      pending: { mine: '답을 기다리고 있어요.', theirs: '보내면 내 잔액에서 바로 나가요.' },
      done: { mine: '내 지갑에 들어왔어요.', theirs: '상대방 지갑에 들어갔어요.' },
      expired: { mine: '답 없이 기간이 지났어요.', theirs: '기간이 지났어요. 나간 돈은 없어요.' },
      cancelled: { mine: '요청을 취소했어요.', theirs: '상대방이 요청을 취소했어요.' },
      declined: { mine: '상대방이 요청을 거절했어요.', theirs: '요청을 거절했어요.' },
    },
  },
  payer: {
    viewer: '내가 뽑혔어요!',
    member: '{{name}}님이 뽑혔어요!',
    nonMember: '아직 회원이 아닌 분이 뽑혔어요!',
  },
  delivery: {
    queued: '안내 문자를 보내고 있어요',
    sent: '안내 문자를 보냈어요',
    delivered: '안내 문자가 도착했어요',
    failed: '안내 문자가 가지 않았어요. 직접 알려 주세요.',
    skipped: '오늘은 문자를 더 보낼 수 없어요. 직접 알려 주세요.',
  },
  timeLeft: '{{duration}} 남음',
  reminded: '{{at, day}}에 다시 알림',
  remindedFlash: '다시 알렸어요. 하루에 한 번 알릴 수 있어요.',
  acts: {
    claim: '받기',
    pay: '보내기',
    decline: '거절',
    takeBack: '송금 취소',
    withdraw: '요청 취소',
    remind: '다시 알리기',
    send_back: '돌려보내기',
  },
  questions: {
    claim: '이 돈을 받을까요?',
    pay: '요청받은 돈을 보낼까요?',
    decline: '거절할까요?',
    takeBack: '송금을 취소할까요?',
    withdraw: '요청을 취소할까요?',
  },
  receipt: {
    title: '상세 내역',
    from: '보낸 분',
    to: '받는 분',
    askedBy: '요청한 분',
    askedOf: '요청받은 분',
    number: '휴대폰 번호',
    createdAt: '보낸 시각',
    expiresAt: '기한',
    settledAt: '처리 시각',
    inHistory: '거래 내역에서 보기',
  },
  refusals: {
    possible_repeat: '{{sentAt, time}}에 같은 금액을 이미 보냈어요.',
    card_closed: '이미 처리된 건이에요.',
    wrong_act: '처리할 수 없는 요청이에요.',
    card_unavailable: '지금은 상대방과 돈을 주고받을 수 없어요. 나중에 다시 시도해 주세요.',
    too_many_open_requests:
      '한 사람에게는 요청을 {{max}}건까지 보낼 수 있어요. 답을 기다리거나 이전 요청을 취소해 주세요.',
    already_reminded: '오늘은 이미 알렸어요. 내일 다시 알릴 수 있어요.',
  } satisfies WordsFor<keyof typeof transfersRefusals>,
  reasons: {
    duplicate_person: '같은 사람이 두 번 들어 있어요.',
  } satisfies WordsFor<TransfersFieldReason>,
};
