import type { Catalogue } from '../en';

export const convert: Catalogue['convert'] = {
  title: '변환',
  subtitle: '이름 하나를 어떤 형식으로든',
  category: '카테고리',
  name: '이름',
  clear: '이름 지우기',
  contacts: '연락처',
  pick: '연락처 고르기',
  pickHint: '연락처를 고르면 결과를 저장할 수 있어요.',
  pickedHint: '결과를 확인하고 저장하세요.',
  result: '결과',
  resultHint: '이름을 쓰거나 연락처를 고르세요',
  inputTooLong: (limit) =>
    `${limit.toLocaleString('ko')}자가 넘어요. 이름 하나만 입력해 주세요.`,
  copy: '복사',
  extractedFrom: (original) => `'${original}'에서 추출`,
  useOriginal: '원래대로',
  labelKept: '이전 라벨을 그대로 뒀어요.',
  removeLabel: '라벨 떼기',
  savesTo: (name) => `저장할 연락처: ${name}`,
  release: '연락처 선택 해제',
  confirmTitle: '이 연락처의 이름을 바꿀까요?',
  confirmBody: (before, after) => `지금: ${before}\n변경: ${after}`,
  rename: '이름 바꾸기',
  saved: '연락처에 저장했어요',
  alreadyNamed: '이미 같은 이름이라 바꾸지 않았어요.',
  manyAtOnce: '여러 명 한 번에',
  batch: '일괄 변환',
  batchHint: (limit, category) =>
    `미리 확인하고 최대 ${limit}명을 ${category} 형식으로 바꿔요.`,
  emptyTitle: '첫 형식을 만들어 보세요',
  emptyBody:
    '모임마다 이름 적는 방식을 저장해 두면 어떤 이름이든 그 형식으로 바꿔 드려요.',
  exampleTemplates: ['밴드부/{name}', '{name} (회사)', '컴공 27_{name}'],
};
