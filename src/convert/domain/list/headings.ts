import type { PhoneNumber } from '@/lib/domain/phoneNumber';

export interface Heading {
  text: string;
  /** A `member` is named by what they are. A `code` is never a phone number. */
  kind: keyof typeof KINDS | null;
  /** It says nothing but its kind: "Full name", but not "Dog's name". */
  isBare: boolean;
  /** Whose it is, if not the listed person's. */
  owner: keyof typeof OWNERS | null;
}

const MAX_HEADING_LENGTH = 120;
const BOTH_NAMES = /\bfirst\b.*\b(?:last|surname)\b|\blast\b.*\bfirst\b/;

// In both tables the first match decides.
const KINDS = {
  code: /학번|사번|군번|계좌|생년(?:월일)?|생일|팩스|(?:수험|주민|등록|회원|접수|우편|사원|주문)번호|\b(?:(?:\w+ )?id|zip|fax|account|dob|birth\w*|(?:student|member(?:ship)?|employee|order) (?:number|no))\b/,
  alias:
    /닉네임|별명|(?:팀|학교|학과|회사|동아리|입금자)(?:이름|명)|\b(?:phonetic|label|type|prefix|suffix|(?:nick|team|school|company|organi[sz]ation|club|group|user|event) ?name)\b/,
  phone:
    /연락처|(?:휴대)?전화(?:번호)?|(?:휴대|핸드)?폰(?:번호)?|전번|(?:tele|cell ?)?phone|\b(?:mobile|mob|cell|tel|h[./·]?p|whats ?app|contact (?:number|no))\b/,
  given:
    /\b(?:first|given|fore|f) ?names?|\bfirst$|^(?:名|vorname|pr[ée]nom|nombres?|nome|voornaam|förnamn|imię|имя|tên)$/,
  middle: /\bmiddle(?: name| initial|$)/,
  family:
    /\b(?:last|family|sur|l) ?name|\blast$|^(?:성씨?|姓|(?:nach|familien)name|nom(?: de famille)?|apellidos?|(?:cog|sobre)nome|achternaam|efternamn|nazwisko|фамилия|họ)$/,
  name: /이름|성명|성함|[姓氏]名|\bnames?\b/,
  member:
    /[자인]명$|^(?:학생|회원|부원|선수|[참신지][가석청원여]자|원아|자녀|보호자|학부모|어머니|아버지|담당자|고객)명?$|^(?:player|student|child|member|athlete|participant|attendee|employee|volunteer|parent|guardian|(?:parent|mother) ?(?:\/|or) ?\w+|mother|father|m[ou]m|dad|(?:emergency )?contact)s?$/,
  other:
    /e-?mail|이?메일|\baddress|주소|timestamp|타임스탬프|^(?:no|number|번호|순번|연번|학과|전공|소속|성별|직책|부서|비고|[합소총]계|장소|일시|공지|(?:sub)?total|team|company|city|position|role|notes?|date|roster|tb[acd])$/,
};
const OWNERS = {
  stranger:
    /비상|긴급|추천인|담임|\b(?:emergency|ice|kin|doctor|teacher|coach|manager|refer\w+)\b/,
  mother: /어머|엄마|^모(?:연락|전화|성명|$)|\(모\)|\b(?:mother|m[ou]m)\b/,
  father: /아버|아빠|^부(?:연락|전화|성명|$)|\(부\)|\b(?:father|dad)\b/,
  parent: /보호자|부모|\b(?:parent|guardian)/,
};
/** In a line: `Ava Chen (parent: Lisa Chen)`. */
export const PARENT_LABEL =
  /(?<=[-(,/|\0] ?)(?:[Mm][ou]m|[Dd]ad|[Mm]other|[Ff]ather|[Pp]arent|[Gg]uardian|[모부]|엄마|아빠|보호자)(?: ?: ?| )(?=[A-Z가-힣]|$)/;

const firstMatch = <K extends string>(table: Record<K, RegExp>, text: string) =>
  (Object.keys(table) as K[]).find((key) => table[key].test(text)) ?? null;

/** What a column's heading, or a field's label, says is under it. */
export function readHeading(text: string): Heading {
  const words = text
    .slice(0, MAX_HEADING_LENGTH)
    .replace(/([a-z])_?([A-Z])|_/g, '$1 $2')
    .replace(/([가-힣]) /g, '$1')
    .toLowerCase();
  const main = words
    .replace(/\((?!first|last)[^)]*\)?|\b(?:your|full)\b|[*:#?\d]|\.$/g, '')
    .trim();
  const found = firstMatch(KINDS, main.replace(BOTH_NAMES, 'name'));
  const isBare = !!found && KINDS[found].exec(main)?.[0] === main;
  // 전화영 and 주소연 only begin like headings.
  const kind = isBare || !/^[가-힣]{3}$/.test(text) ? found : null;
  return { text, kind, isBare, owner: firstMatch(OWNERS, words) };
}

export const namesPerson = ({ kind }: Heading) =>
  kind === 'name' || kind === 'member' || kind === 'given' || kind === 'family';

const MOBILE = /mob|cell|휴대|핸드|\b(?:[mc]|h\.?p)\b/i;
const LANDLINE = /home|work|office|business|집|자택|회사|사무실|\b[ow]\b/i;

/** Of a person's numbers, the one that ranks highest is taken. */
export const rankNumber = (label: string, phone?: PhoneNumber | null) =>
  Number(MOBILE.test(label) || !!phone?.key.startsWith('+8210')) -
  Number(LANDLINE.test(label));
