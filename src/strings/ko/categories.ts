import type { Catalogue } from '../en';

export const categories: Catalogue['categories'] = {
  title: '카테고리',
  subtitle: (amount) =>
    amount > 1 ? `${amount}개 · 끌어서 순서 변경` : '모임마다 하나씩',
  sampleName: '김민지',
  add: '새 카테고리',
  empty: '아직 카테고리가 없어요',
  emptyBody: '이름 적는 방식이 다른 모임마다 하나씩 만들어 보세요.',
  reorder: (name) => `${name} 끌어서 순서 변경`,
  moveUp: '위로 이동',
  moveDown: '아래로 이동',
  deleteTitle: (name) => `${name} 카테고리를 삭제할까요?`,
  deleteBody: '기록은 남고 연락처는 바뀌지 않아요.',
};
