import type { Catalogue } from '../en';

export const undo: Catalogue['undo'] = {
  last: (amount) => `마지막 이름 변경 되돌리기 (${amount})`,
  lastChanges: (amount) => `마지막 변경 되돌리기 (${amount})`,
  running: '되돌리는 중…',
  confirmTitle: '이름 변경을 되돌릴까요?',
  confirmOne: (now, before) => `지금: ${now}\n원래: ${before}`,
  confirmMany: (amount) =>
    `${amount}명의 이름을 원래대로 되돌려요. 그 뒤에 다른 곳에서 바꾼 이름은 그대로 둬요.`,
  confirmChangesTitle: '변경 내용을 되돌릴까요?',
  confirmRemoval: (amount) =>
    `추가한 연락처 ${amount}개를 삭제해요. 그 뒤에 수정되거나 연결된 연락처는 그대로 둬요.`,
  removed: (amount) => `연락처 ${amount}개를 삭제했어요`,
  restored: (amount) => `${amount}명의 이름을 되돌렸어요`,
  nothing: '되돌릴 내용이 없어요',
  leftAlone: (amount) => `${amount}명은 그대로 뒀어요`,
  reasons: {
    changed: '다른 곳에서 이름이 바뀌었어요',
    gained: '다른 정보가 추가되어 삭제하지 않았어요',
    joined: '다른 연락처와 연결되어 삭제하지 않았어요',
    unconfirmed: '원래 이름을 확인하지 못했어요. 연락처 앱에서 확인해 주세요.',
  },
  cutOff: (done, total) =>
    `마지막 일괄 변환이 ${total}명 중 ${done}명까지 저장된 뒤 중단됐어요.`,
  giveUp: '이 연락처는 되돌리지 않기',
};
