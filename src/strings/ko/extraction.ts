import type { Catalogue } from '../en';

export const extraction: Catalogue['extraction'] = {
  method: '방식:',
  methods: {
    pattern: '패턴',
    device_ai: '기기 내 AI',
    cloud_ai: '클라우드 AI',
    none: '없음',
  },
  check: '이름 확인 필요',
  cloudUnavailable: '클라우드 사용 불가',
  asking: '이름을 찾는 중…',
  use: (name) => `${name} 사용`,
  byApp: '앱 추천',
  useAll: (amount) => `추천 이름 사용 (${amount})`,
  risks: {
    doubtfulCut: '라벨처럼 보이지만 이름의 일부일 수 있어요.',
    notPlain: '이름이 아닌 말이 섞인 것 같아요.',
    noNameParts: '이름 없이 회사나 번호만 있는 연락처예요.',
    hidden: '메신저에 뜨지 않게 하는 #으로 시작해요.',
    clash: '다른 연락처와 이름이 같아져요.',
  },
};
