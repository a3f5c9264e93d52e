import type { Catalogue } from '../en';

export const contacts: Catalogue['contacts'] = {
  noName: '이름 없음',
  search: '연락처 검색',
  clearSearch: '검색어 지우기',
  noMatch: '일치하는 연락처가 없어요',
  noMatchBody: '글자 수를 줄이거나 ㄱㅁㅈ처럼 초성으로 찾아보세요.',
  numberEnding: (digits) => `뒷번호 ${digits}`,
  deniedTitle: '연락처 접근이 꺼져 있어요',
  deniedBody:
    '고른 연락처의 이름을 읽고 새 이름을 저장하는 데 필요해요. 이름을 직접 입력해 복사하는 건 지금도 할 수 있어요.',
  limitedTitle: '일부 연락처만 공유되어 있어요',
  limitedBody: '이 앱에 공유한 연락처만 읽고 이름을 바꿀 수 있어요.',
  shareMore: '연락처 더 공유하기',
  openSettings: '설정 열기',
  settingsFailed: '설정을 열지 못했어요. 기기에서 직접 열어 주세요.',
  notNow: '나중에',
  pickFailed: '연락처를 읽지 못했어요. 다시 시도해 주세요.',
  readFailed: '연락처 목록을 읽지 못했어요. 다시 시도해 주세요.',
  sampleTitle: '연락처 고르기',
  sampleNotice: '샘플 주소록: 가상의 인물이며 이 브라우저에만 저장돼요.',
  failures: {
    missing: '더 이상 없는 연락처예요',
    notShared: '이 앱에 공유되지 않은 연락처예요',
    denied: '연락처 접근이 꺼져 있어요',
    changed: '미리보기 이후에 이름이 바뀌었어요',
    alreadyThere: '이미 연락처에 있는 번호예요',
    notRecorded: '되돌리기 기록을 보관하지 못해 연락처를 바꾸지 않았어요',
    refused: '기기가 변경을 거부했어요. 다시 시도해 주세요.',
    readOnly: '읽기 전용 연락처라 이름이 그대로예요',
    needsApp:
      '저장하려면 설치한 앱이 필요해요. Expo Go에서는 저장할 수 없어요.',
    unconfirmed: '새 이름을 확인하지 못했어요. 연락처 앱에서 확인해 주세요.',
  },
};
