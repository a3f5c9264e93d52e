import type { Catalogue } from '../en';

export const settings: Catalogue['settings'] = {
  title: '설정',
  subtitle: '이름 추출과 개인정보',
  aiExtraction: 'AI 추출',
  modes: {
    off: { title: '끄기', detail: '카테고리 형식만 사용해요' },
    device: {
      title: '기기 내에서만',
      detail: '휴대폰에 모델이 있으면 함께 사용해요',
    },
    cloud: {
      title: '클라우드 허용',
      detail: '그래도 못 찾으면 클라우드에 물어봐요',
    },
  },
  noModel: '이 기기에는 기기 내 모델이 없어요.',
  noEndpoint: '이 빌드에는 클라우드 주소가 없어 아무것도 보내지 않아요.',
  sendsTo: (host) =>
    `연락처에 저장된 이름을, 함께 적어 둔 메모까지 통째로 보내요. 받는 곳: ${host}`,
  key: '클라우드 API 키',
  keyHint: '이 기기에만 보관해요.',
  keyMissing: '저장된 키가 없어 아직 아무것도 보내지 않아요.',
  keyRefused: '지난번에 클라우드가 이 키를 거부했어요. 다른 키를 넣어 주세요.',
  keyReplace: '키 바꾸기',
  keySaved: '저장됨',
  keyRemove: '키 삭제',
  keyInvalid: '키에는 공백 없이 영문, 숫자, 기호만 쓸 수 있어요',
  keyFailed: '키를 보관하지 못했어요',
  keyRemoveFailed: '키를 삭제하지 못했어요',
  former: '이전 형식',
  noFormer: '기억하는 형식이 없어요',
  forget: (amount) => `이전 형식 ${amount}개 지우기`,
  formerDetail: '수정하거나 삭제한 형식의 라벨도 연락처에서 떼어 내요.',
  forgetTitle: '이전 형식을 지울까요?',
  forgetBody:
    '이 라벨은 더 이상 자동으로 떼지 않아요. 카테고리와 연락처는 바뀌지 않아요.',
  forgetConfirm: '지우기',
  privacy: '개인정보',
  privacyNote:
    '이 앱은 어떤 데이터도 수집하지 않아요. 클라우드를 허용하지 않으면 아무것도 휴대폰 밖으로 나가지 않아요. 허용하면 연락처에 저장된 이름 전체만 보내고, 전화번호나 이메일 주소가 든 이름은 보내지 않아요. 연락처가 동기화되는지는 그 연락처가 저장된 계정에 따라 달라요.',
};
