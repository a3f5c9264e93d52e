import { cleanText } from '@/lib/domain/cleanText';
import { withAsciiSigns } from '@/lib/domain/phoneNumber';
import { hasLetter, holdsFullName, withoutLabel } from '../names';
import type { ListSettings } from '../pastedList';

const BULLET = String.raw`[-•‣⁃◦·ㆍ∙・▪▫■□●○◆◇▶▷►➤→☐☑☒✓✔✅⬜\uf0a7\uf0b7]\ufe0f?|[*+>ㅇ](?= )|\*(?=[^*]*$)|\[[ xXvV]?\]`;
const NUMBER = String.raw`\d{1,3}(?: ?[.)]{1,2}(?!\d{1,2}\b)|번[.:]?(?= )| ?[-:](?= |[가-힣]))|[([]\d{1,3}[)\]]|#\d{1,3}(?= )`;
const SIGN = String.raw`[\u2460-\u249b\u2776-\u2793\u3251-\u325f\u32b1-\u32bf]|\d\ufe0f?\u20e3|🔟|[a-z]\)|[가나다라마바사아자차카타파하][.)](?= )`;

/** What stands before and after the text. */
export type Wrapping = readonly [RegExp, RegExp];

export const QUOTES: Wrapping = [/^["“](?=[^"“”]*["”]$)/, /["”]$/];
const BOLD: Wrapping = [/^\*\*(?=[^*]+\*\*$)/, /\*\*$/];
const MARKER: Wrapping = [
  new RegExp(`^(?:(?:${BULLET}|${NUMBER}|${SIGN}) ?){1,3}`, 'u'),
  /$/,
];
const INTRODUCTION: Wrapping = [
  /^(?:안녕하세요[!.,~ ]*)?(?:저는 |(?:제 )?(?:이름|성명)은? (?:- )?|(?:(?:hi|hello)[!., ]+)?(?:I['’]m|this is|my name is) )?/i,
  /(?:(?:입니다|이에요|예요)[!.,~^ ]{0,9})?$/,
];

/** Takes off quotes, a bullet or list number and a greeting, unless they are a saved template's label. */
export function peel(
  wrapped: string,
  settings: ListSettings,
  wrappings = [MARKER, QUOTES, BOLD, INTRODUCTION],
) {
  let text = wrapped;
  const marks: string[] = [];
  for (const wrapping of wrappings) {
    const [opening, closing] = wrapping;
    const keys = withAsciiSigns(text);
    const start = opening.exec(keys)?.[0].length;
    if (start === undefined) continue;
    const end = start + keys.slice(start).search(closing);
    const [before, after] = [text.slice(0, start), text.slice(end)];
    if (!before && !after) continue;
    const name = withoutLabel(text, settings);
    if (!name.startsWith(before.trim()) || !name.endsWith(after.trim()))
      continue;
    const inside = text.slice(start, end);
    // Any sentence may end in 입니다.
    if (
      wrapping === INTRODUCTION &&
      hasLetter(inside) &&
      !holdsFullName(inside, settings)
    )
      continue;
    marks.push(...[before, after].map(cleanText).filter(Boolean));
    text = inside;
  }
  return { text, marks };
}
