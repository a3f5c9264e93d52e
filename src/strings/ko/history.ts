import type { Catalogue } from '../en';

export const history: Catalogue['history'] = {
  title: '기록',
  subtitle: '누르면 다시 복사해요',
  empty: '아직 변환 기록이 없어요',
  emptyBody: '복사하거나 저장한 이름이 여기에 보여요.',
  today: '오늘',
  yesterday: '어제',
  noDate: '날짜 모름',
  earlier: '이전 변경 내역',
  states: {
    saved: '저장됨',
    undone: '되돌림',
    unconfirmed: '확인하지 못함',
    pending: '저장됐는지 아직 몰라요',
    undoing: '되돌렸는지 아직 몰라요',
  },
  added: '추가됨',
  was: (name) => `이전: ${name}`,
  addedCount: (amount) => `${amount}명 추가`,
  renamedCount: (amount) => `${amount}명 변경`,
  unknownCount: (amount) => `${amount}명 미확인`,
  allUndone: '모두 되돌림',
  cutOff: (done, total) =>
    done > 0
      ? `${total}명 중 ${done}명까지 저장된 뒤 중단됐어요.`
      : `${total}명을 저장하다가 중단됐어요.`,
  unknown:
    '연락처를 읽지 못해 일부 변경의 결과를 아직 몰라요. 연락처 접근이 켜지면 다시 확인해요.',
  noLabel: '라벨 없음',
  deletedCategory: '삭제된 카테고리',
  deleteTitle: '기록에서 삭제할까요?',
  deleteBody: (names) =>
    `삭제하면 ${names}의 변경을 되돌릴 수 없어요. 연락처는 바뀌지 않아요.`,
  clearAll: '모두 지우기',
  clearTitle: '기록을 모두 지울까요?',
  clearBody:
    '되돌리기에 필요한 예전 이름도 함께 지워져 지난 변경을 되돌릴 수 없어요. 연락처는 바뀌지 않아요.',
};
