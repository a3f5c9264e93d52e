import type { Catalogue } from '../en';

export const history: Catalogue['history'] = {
  title: '기록',
  subtitle: '누르면 다시 복사해요',
  empty: '아직 변환 기록이 없어요',
  emptyBody: '복사하거나 저장한 이름이 여기에 보여요.',
  today: '오늘',
  yesterday: '어제',
  saved: '저장됨',
  undone: '되돌림',
  noLabel: '라벨 없음',
  deletedCategory: '삭제된 카테고리',
  clearAll: '모두 지우기',
  clearTitle: '기록을 모두 지울까요?',
  clearBody:
    '되돌리기에 필요한 예전 이름도 함께 지워져 지난 변경을 되돌릴 수 없어요. 연락처는 바뀌지 않아요.',
};
