import type { Catalogue } from '../en';

export const clipboard: Catalogue['clipboard'] = {
  copied: '복사했어요',
  failed: '복사하지 못했어요',
};
