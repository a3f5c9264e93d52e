import { convertDraft } from './convertDraft';
import { EMPTY_DRAFT } from './draft';
import { replaceText } from './editText';
import { weighPaste } from './weighPaste';

const empty = convertDraft(EMPTY_DRAFT, {
  region: 'KR',
  templates: { current: ['Club/{name}', '{name}형'], former: [] },
});

function fateOf(text) {
  const { nobody, isSure } = weighPaste(replaceText(empty, text));
  if (nobody) return 'refused';
  return isSure ? 'copied' : 'shown';
}

const CLIPBOARDS = {
  copied: [
    ...['jisoo park', 'Minji', '민지', '김 민지', '남궁민수', '엄마'],
    ...['“김민지”', 'Pike, Nora', 'Owen Marsh Jr.', 'Oluwaseun Adeyemi'],
    ...['田中太郎', 'Иван Петров', 'Club/Thaddeus', 'Niamh', '김별'],
  ],
  shown: [
    ...['Cool', 'xKfjQpLmZr', '안녕', '김태형', '박지수 엄마'],
    ...[
      'ADA#2 Minji',
      'Tom from the gym',
      'Happy Birthday',
      'haha',
      '김민지\n박서준',
    ],
  ],
  refused: [
    ...['hunter2!Xq', 'correcthorsebatterystaple', '482913', 'G-482913'],
    ...['서울시 관악구 관악로 1', 'ㅋㅋㅋ', '네', '어디야', '고마워', 'lol'],
    ...['Good morning', '👍', '$12.99', '12,000원', 'IMG_2041.jpg'],
  ],
};

describe.each(Object.entries(CLIPBOARDS))('is %s', (fate, texts) => {
  test.each(texts)('%j', (text) => expect(fateOf(text)).toBe(fate));
});
