import type { Catalogue } from '../en';

export const storage: Catalogue['storage'] = {
  unreadable: '보관된 데이터 일부를 읽지 못했어요. 연락처는 그대로예요.',
  unwritable: '변경 내용을 보관하지 못했어요. 앱을 닫으면 사라져요.',
  newer:
    '더 새로운 버전의 데이터예요. 변경 내용을 보관하려면 앱을 업데이트해 주세요.',
};
