import type { Catalogue } from '../en';

export const undo: Catalogue['undo'] = {
  last: (amount) => `마지막 이름 변경 되돌리기 (${amount})`,
  running: '되돌리는 중…',
  confirmTitle: '이름 변경을 되돌릴까요?',
  confirmOne: (now, before) => `지금: ${now}\n원래: ${before}`,
  confirmMany: (amount) =>
    `${amount}명의 이름을 원래대로 되돌려요. 그 뒤에 다른 곳에서 바꾼 이름은 그대로 둬요.`,
  restored: (amount) => `${amount}명의 이름을 되돌렸어요`,
  nothing: '되돌릴 내용이 없어요',
  leftAlone: (amount) => `${amount}명은 그대로 뒀어요`,
  changedElsewhere: '다른 곳에서 이름이 바뀌었어요',
  giveUp: '이 연락처는 되돌리지 않기',
};
