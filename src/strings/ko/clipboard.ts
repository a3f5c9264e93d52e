import type { Catalogue } from '../en';

export const clipboard: Catalogue['clipboard'] = {
  copied: '복사했어요',
  copiedMany: (amount) => `${amount}명을 복사했어요`,
  nothingToPaste:
    '붙여 넣을 내용이 없어요. 명단을 먼저 복사하고 붙여넣기를 허용해 주세요.',
  failed: '복사하지 못했어요',
};
