export const more = {
  groups: { payment: '충전·결제', security: '보안', general: '일반' },
  entries: {
    sources: { title: '카드·계좌 관리', caption: '충전 수단을 연결하거나 해제해요' },
    pointsCard: { title: '포인트 카드', caption: '결제할 때 자동으로 적립해요' },
    password: { title: '비밀번호 변경', caption: '로그인할 때 써요' },
    pin: { title: 'PIN 변경', caption: '송금하거나 결제할 때 써요' },
    lock: { title: '서비스 잠금', caption: '송금과 결제를 바로 멈춰요' },
  },
  // In both languages, so that someone who chose the wrong one can find the way back.
  language: '언어 · Language',
  languageName: '한국어',
  languageUse: '앱 화면과 문자, 이메일에 모두 적용돼요.',
  details: {
    title: '내 정보',
    caption: '내 정보 관리',
    verified: '본인 확인 완료',
    noNumber: '새 번호를 등록해 주세요',
    joined: '가입일',
  },
  lock: {
    heading: '지갑을 잠글까요?',
    lead: '충전, 송금, 결제가 바로 멈춰요. 거래 내역은 계속 볼 수 있어요.',
    toUnlock: '잠금을 풀 때는 문자 인증과 비밀번호, 지금 쓰는 PIN이 필요해요.',
  },
  logOut: {
    label: '로그아웃',
    question: '로그아웃할까요?',
    message: '이 기기에는 내 정보가 남지 않아요. 잔액과 채팅은 다시 로그인하면 그대로 있어요.',
  },
  refusals: {},
  reasons: {},
};
