export const proofStops = {
  stops: {
    mismatch: {
      heading: '통신사에 등록된 정보와 달라요',
      lead: '이름, 생년월일, 휴대폰 번호가 모두 같아야 해요.',
    },
    uncheckable: {
      heading: '명의를 확인할 수 없는 회선이에요',
      lead: '일부 선불폰과 법인폰은 확인이 안 돼요. 통신사에 본인 확인이 되도록 요청하거나, 본인 명의의 다른 번호를 입력해 주세요. 남은 기회는 줄지 않았어요.',
    },
    carrierDown: {
      heading: '통신사가 응답하지 않아요',
      lead: '입력한 내용은 그대로 있고, 남은 기회도 줄지 않았어요. 잠시 후 다시 시도해 주세요.',
    },
    tooManyTries: {
      heading: '시도 횟수를 초과했어요',
      lead: '명의 도용을 막기 위해 잠시 멈췄어요. {{until, dayTime}}부터 다시 할 수 있어요.',
    },
    alreadyMember: {
      heading: '이미 가입되어 있어요',
      lead: '이 번호로 만든 지갑이 있어요. 로그인하면 바로 쓸 수 있어요.',
    },
    secondWallet: {
      heading: '새 번호에 이미 내 지갑이 있어요',
      lead: '한 번호에는 지갑을 하나만 둘 수 있어요. 새 번호로 로그인해 그 지갑을 해지한 뒤 옮겨 주세요.',
    },
    noWallet: {
      heading: '가입한 지갑을 찾지 못했어요',
      lead: '다른 번호로 가입했다면, 그때 쓰던 번호로 지갑을 찾아 옮길 수 있어요.',
    },
    disputed: {
      heading: '이 번호에 다른 명의의 지갑이 있어요',
      lead: '개명했다면 이름을 변경해 주세요. 아니라면 고객센터로 전화해 주세요. 문의는 미리 접수해 두었어요.',
    },
    permitNeeded: {
      heading: '고객센터 접수가 필요해요',
      lead: '접수 내역이 없거나 기한이 지났어요. 전화로 접수하면 72시간 뒤에 재설정할 수 있어요.',
    },
    permitWaiting: {
      heading: '조금만 더 기다려 주세요',
      lead: '{{until, dayTime}}부터 재설정할 수 있어요. 비밀번호가 생각났다면 지금 로그인해도 돼요.',
    },
    noOwnerLock: {
      heading: '직접 잠근 내역이 없어요',
      lead: '이미 풀렸을 수 있어요. 계속 잠겨 있다면 고객센터로 전화해 주세요.',
    },
    supportUnlocks: {
      heading: '고객센터에서 풀어 드릴게요',
      lead: '잠근 뒤에 PIN이 바뀌어 한 번 더 확인이 필요해요. 돈은 안전하게 보관돼요.',
    },
    pinLocked: {
      heading: 'PIN을 5번 틀려 지갑이 잠겼어요',
      lead: '돈은 안전해요. 비밀번호를 알면 지금 바로 PIN을 새로 정할 수 있어요.',
    },
    cannotClose: { heading: '아직 해지할 수 없어요', lead: '아래 항목을 먼저 정리해 주세요.' },
  },
  checksLeft_zero: '남은 기회가 없어 최대 1시간 기다려야 해요',
  checksLeft_one: '남은 기회 {{count}}번',
  checksLeft_other: '남은 기회 {{count}}번',
  stillDown: '아직 응답이 없어요. 몇 분 뒤에 다시 시도해 주세요.',
  mismatchAdvice: {
    spelling: {
      title: '개통할 때 쓴 이름인가요?',
      text: '통신사는 신분증의 이름을 그대로 등록해요. 외국인은 보통 성부터 영문으로 적고, 긴 이름은 잘려 있기도 해요. 요금 청구서에서 확인해 보세요.',
    },
    family: {
      title: '부모님이나 가족 명의인가요?',
      text: '통신사에서 내 명의로 바꾼 뒤 다시 시도해 주세요. 미성년자도 보호자와 함께 바꿀 수 있어요.',
    },
    company: {
      title: '회사 명의인가요?',
      text: '내 명의로 바꾸거나, 내 명의의 다른 번호를 입력해 주세요.',
    },
  },
  closeBlockers: {
    balance: {
      title: '잔액이 남아 있어요',
      text: '모두 쓰거나 보내 주세요. 고객센터에 전화하면 본인 계좌로 돌려받을 수도 있어요.',
    },
    pending: {
      title: '진행 중인 거래가 있어요',
      text: '충전이 끝나기를 기다리거나, 채팅에서 대기 중인 송금을 받거나 취소해 주세요.',
    },
    coupon: { title: '쓰지 않은 쿠폰이 있어요', text: '쿠폰을 쓴 뒤 사용 완료로 표시해 주세요.' },
  },
  remedies: {
    edit: '입력 정보 수정',
    retry: '다시 시도',
    back: '돌아가기',
    logIn: '로그인',
    join: '새로 가입하기',
    reset_password: '비밀번호 재설정',
    reset_pin: 'PIN 재설정',
    reset_both: '비밀번호도 잊었어요',
    change_number: '이전 번호로 찾기',
    change_name: '이름 변경',
  },
};
