export const draw = {
  amount: '낼 금액',
  terms: '나를 포함해 모두 확률이 같아요. 뽑힌 사람에게 송금을 요청하고, 결과는 바꿀 수 없어요.',
  submit: '뽑기 시작',
  confirm: '이대로 뽑을까요?',
  odds: '뽑힐 확률',
  oneIn: '{{size}}명 중 1명',
  drawing: '두구두구, 누가 낼까요?',
  requested: '송금을 요청했어요',
  posted: '모두의 채팅에 결과를 보냈어요.',
  postedOwn: '모두의 채팅에 결과를 보냈어요. 송금 요청은 하지 않았어요.',
  refusals: {},
  reasons: {},
};
