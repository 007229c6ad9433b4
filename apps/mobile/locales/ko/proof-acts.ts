export const proofActs = {
  acts: {
    join: { title: '회원가입' },
    reset_password: {
      title: '비밀번호 재설정',
      done: { heading: '비밀번호를 재설정했어요', lead: '다음부터 새 비밀번호로 로그인해 주세요.' },
    },
    reset_pin: {
      title: 'PIN 재설정',
      done: { heading: 'PIN을 재설정했어요', lead: '송금하거나 결제할 때 새 PIN을 입력해 주세요.' },
    },
    reset_both: {
      title: '비밀번호·PIN 재설정',
      done: { heading: '비밀번호와 PIN을 재설정했어요', lead: '잔액과 채팅은 그대로 있어요.' },
    },
    lock: {
      title: '서비스 잠금',
      done: {
        heading: '지갑을 잠갔어요',
        lead: '이제 아무도 돈을 쓸 수 없어요. 다시 쓰려면 로그인한 뒤 ‘잠금 풀기’를 눌러 주세요.',
      },
    },
    unlock: {
      title: '잠금 풀기',
      done: { heading: '잠금을 풀었어요', lead: '잔액과 채팅은 그대로 있어요.' },
    },
    change_number: {
      title: '휴대폰 번호 변경',
      done: {
        heading: '새 번호로 옮겼어요',
        lead: '잔액과 채팅은 그대로 있어요. 다음부터 새 번호로 로그인해 주세요.',
      },
    },
    change_name: {
      title: '이름 변경',
      done: { heading: '이름을 바꿨어요', lead: '잔액과 채팅은 그대로 있어요.' },
    },
    change_password: {
      title: '비밀번호 변경',
      done: { heading: '비밀번호를 바꿨어요', lead: '다음부터 새 비밀번호로 로그인해 주세요.' },
    },
    change_pin: {
      title: 'PIN 변경',
      done: { heading: 'PIN을 바꿨어요', lead: '송금하거나 결제할 때 새 PIN을 입력해 주세요.' },
    },
    change_email: {
      title: '이메일 변경',
      done: { heading: '이메일을 바꿨어요', lead: '영수증과 보안 알림을 새 주소로 보내 드릴게요.' },
    },
    close: { title: '지갑 해지' },
  },
  briefings: {
    permit: {
      heading: '둘 다 잊어도 되찾을 수 있어요',
      lead: '휴대폰을 주운 사람이 돈을 가져가지 못하도록 고객센터에서 한 번 더 확인해요.',
      call: { title: '1. 고객센터에 전화해요', text: '상담원이 확인한 뒤 재설정을 접수해요.' },
      wait: {
        title: '2. 72시간 기다려요',
        text: '그사이 비밀번호로 로그인하면 접수가 취소돼요.',
      },
      reset: {
        title: '3. 여기서 새로 정해요',
        text: '본인 확인 후 비밀번호와 PIN을 다시 만들어요.',
      },
      proceed: '이미 접수했어요',
    },
    closing: {
      heading: '해지하기 전에 확인해 주세요',
      lead: '해지한 지갑은 되돌릴 수 없어요.',
      empty: {
        title: '지갑이 비어 있어야 해요',
        text: '잔액, 진행 중인 거래, 쓰지 않은 쿠폰이 없어야 해요.',
      },
      stops: {
        title: '채팅과 용돈이 멈춰요',
        text: '새 메시지를 받을 수 없고, 주고받던 용돈도 모두 끝나요.',
      },
      records: {
        title: '거래 기록은 보관돼요',
        text: '언제든 다시 가입해 새 지갑을 만들 수 있어요.',
      },
      proceed: '해지 계속하기',
    },
  },
  paused:
    '유심이나 번호가 최근에 바뀌어, 안전을 위해 {{until, dayTime}}까지 송금과 결제를 멈춰요. 돈은 계속 받을 수 있어요.',
};
