import type { Catalogue } from '../en';

export const undo: Catalogue['undo'] = {
  all: '모두 되돌리기',
  person: (name) => `${name} 되돌리기`,
  running: '되돌리는 중…',
  andMore: (names, amount) => `${names} 외 ${amount}명`,
  confirmTitle: '이 변경을 되돌릴까요?',
  confirmManyTitle: '변경을 모두 되돌릴까요?',
  confirmOne: (now, before) => `지금: ${now}\n이전: ${before}`,
  confirmMany: (amount, names) =>
    `${amount}명의 이름을 원래대로 되돌려요: ${names}`,
  confirmRemoval: (amount, names) =>
    `추가한 연락처 ${amount}개를 삭제해요: ${names}`,
  unlessChanged: '그 뒤에 바뀐 연락처는 그대로 둬요.',
  removed: (amount) => `연락처 ${amount}개를 삭제했어요`,
  restored: (amount) => `${amount}명의 이름을 되돌렸어요`,
  nothing: '되돌릴 내용이 없어요',
  nothingUndone: '되돌린 연락처가 없어요.',
  leftAlone: (amount) => `${amount}명은 그대로 뒀어요`,
  reasons: {
    later: '그 뒤에 이름을 다시 바꿨어요. 나중에 한 변경부터 되돌려 주세요.',
    changed: '다른 곳에서 이름이 바뀌었어요',
    gained: '다른 정보가 추가되어 삭제하지 않았어요',
    unsure: '직접 추가한 연락처일 수 있어 삭제하지 않았어요',
    unmatched: '어느 연락처인지 확실하지 않아요. 연락처 앱에서 확인해 주세요.',
    notRecorded:
      '되돌리기를 기록하지 못했어요. 저장 공간을 비우고 다시 시도해 주세요.',
    unconfirmed: '원래 이름을 확인하지 못했어요. 연락처 앱에서 확인해 주세요.',
  },
};
