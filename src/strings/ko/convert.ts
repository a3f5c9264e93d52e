import type { Catalogue } from '../en';

export const convert: Catalogue['convert'] = {
  title: '변환',
  subtitle: '이름 하나를 어떤 형식으로든',
  category: '카테고리',
  name: '이름',
  nameHint: '이름 또는 명단',
  clear: '이름 지우기',
  collapse: '접기',
  contacts: '연락처',
  pick: '연락처 고르기',
  result: '결과',
  resultHint: '이름을 쓰거나 연락처를 고르세요',
  noNames: '이 글에서 이름을 찾지 못했어요.',
  nameTooLong: (limit) =>
    `${limit.toLocaleString('ko')}자가 넘어요. 한 줄에 이름 하나씩 입력해 주세요.`,
  listTooLong: (limit) =>
    `${limit.toLocaleString('ko')}자가 넘어요. 나눠서 붙여 넣어 주세요.`,
  tooManyPeople: (limit) =>
    `명단은 ${limit}명까지예요. 나눠서 붙여 넣어 주세요.`,
  copy: '복사',
  extractedFrom: (original) => `'${original}'에서 추출`,
  willRename: (name) => `이름을 바꿀 연락처: ${name}`,
  release: '연락처 선택 해제',
  confirmTitle: '이 연락처의 이름을 바꿀까요?',
  confirmBody: (before, after) => `지금: ${before}\n변경: ${after}`,
  rename: '이름 바꾸기',
  saved: '연락처에 저장했어요',
  alreadyNamed: '이미 같은 이름이라 바꾸지 않았어요.',
  checkFirst: '이름을 확인한 뒤 복사를 눌러 주세요.',
  listReplaced: '이전 명단을 덮어썼어요',
  listCleared: '명단을 지웠어요',
  copyAll: (amount) => `${amount}명 복사`,
  people(selected, all) {
    if (selected === 0) return '선택한 사람 없음';
    return selected === all ? `${all}명` : `${all}명 중 ${selected}명`;
  },
  guesses: {
    above: '명단 위:',
    below: '명단 아래:',
    within: '모양이 다른 줄:',
    noShape: '찾은 곳:',
  },
  leftOut: (what) => `뺀 내용: ${what}`,
  lineCount: (amount) => `${amount}줄`,
  columnCount: (amount) => `열 ${amount}개`,
  show: '보기',
  hide: '숨기기',
  bringIn: (line) => `명단에 넣기: ${line}`,
  columns: '열 설정',
  unnamedColumn: (position) => `${position}번째 열`,
  asYear: (sample, year) => `${sample} 중 ${year}만`,
  roles: {
    name: '이름',
    number: '전화번호',
    before: '이름 앞에',
    after: '이름 뒤에',
    leftOut: '빼기',
  },
  addToContacts: '연락처에 추가',
  batch: '일괄 변환',
  batchHint: (limit, category) =>
    `미리 확인하고 최대 ${limit}명을 ${category} 형식으로 바꿔요.`,
  emptyTitle: '첫 형식을 만들어 보세요',
  emptyBody:
    '모임마다 이름 적는 방식을 저장해 두면 어떤 이름이든 그 형식으로 바꿔 드려요.',
};
