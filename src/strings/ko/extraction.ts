import type { Catalogue } from '../en';

export const extraction: Catalogue['extraction'] = {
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
};
