import type { Catalogue } from '../en';

export const clipboard: Catalogue['clipboard'] = {
  copied: '복사했어요',
  copiedMany: (amount) => `${amount}명을 복사했어요`,
  failed: '복사하지 못했어요',
  paste: '붙여넣기',
  pasteAnyway: '그래도 넣기',
  nobody: {
    empty:
      '붙여 넣을 내용이 없어요. 이름을 먼저 복사하고 붙여넣기를 허용해 주세요.',
    link: '클립보드에 이름이 아니라 링크가 있어요.',
    number: '클립보드에 이름 없이 번호만 있어요.',
    sentence: '클립보드에서 이름을 찾지 못했어요.',
  },
};
