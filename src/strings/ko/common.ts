import type { Catalogue } from '../en';

export const common: Catalogue['common'] = {
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  delete: '삭제',
  done: '완료',
  save: '저장',
  undo: '되돌리기',
  discard: '버리기',
  keepEditing: '계속 수정',
  discardTitle: '수정한 내용을 버릴까요?',
  discardBody: '여기에 입력한 내용은 아직 저장되지 않았어요.',
  tooLong: (limit) => `${limit}자 초과`,
};
