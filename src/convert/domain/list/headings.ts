type Role =
  | 'name'
  | 'given'
  | 'middle'
  | 'family'
  | 'phone'
  | 'code'
  | 'number'
  | 'other'
  | null;

export interface Heading {
  text: string;
  /** Null for words that are not known as a heading. A code is never a phone's, and a number may be. */
  role: Role;
  /** Whose it is, if not the listed person's. */
  owner: 'parent' | 'emergency' | null;
}

const MAX_HEADING_LENGTH = 80;

const NAME_WORD = /이름|성명|성함|姓名|氏名|名前|\bnames?\b/i;

// The first that matches decides.
const ROLES: [Role, RegExp][] = [
  [
    'other',
    /e-?mail|메일|address|주소|timestamp|타임스탬프|relation|관계|동의|닉네임|별명|\bnick|(?:팀|학교|학과|회사|동아리|입금자|추천인|담임|담당자)의?(?:이름|성명|명|연락처)|\b(?:team|school|company|club|group|user|coach|teacher|doctor)(?:['’]s)? (?:name|phone)/,
  ],
  [
    'code',
    /학번|사번|군번|계좌|생년|생일|팩스|(?:수험|주민|등록|회원|접수|우편|사원)번호|\b(?:id|zip|fax|account|dob|birth\w*|(?:student|member|jersey|order) (?:number|no|#))(?!\w)/,
  ],
  [
    'phone',
    /연락[처망]?|집?전화|(?:휴대|핸드)?폰(?:번호)?|전번|電話|电话|手机|phone|\b(?:mobile|cell|tel|h[./]?p|whats ?app|contact (?:number|no))\b/,
  ],
  ['name', /\bfirst\b.*\blast\b|\blast\b.*\bfirst\b|\bfull ?name/],
  ['given', /\b(?:first|given|fore|f) ?name|\bfirst$|^名$/],
  ['middle', /\bmiddle(?: name| initial|$)|^m\.?i\.?$/],
  ['family', /\b(?:last|family|sur|l) ?name|\blast$|^(?:성씨?|姓)$/],
  ['name', NAME_WORD],
  [
    'name',
    /^(?:학생|회원|부원|선수|[참신지][가석청원]자|원아|자녀|보호자|학부모|어머니|아버지)명?$|^(?:player|student|child|member|athlete|participant|attendee|parent|guardian|parent ?\/ ?guardian|mother|father|mom|dad|(?:emergency )?contact)s?(?: ?#?\d)?$/,
  ],
  ['number', /^(?:#|no\.?|number|번호)$/],
  [
    'other',
    /^(?:순번|연번|순|학과|전공|소속|학년|반|성별|직책|부서|구분|비고|기수|회비|grade|team|position|role|notes?|age|gender|date|jersey|size)$/,
  ],
];
const EMERGENCY = /emergency|비상|긴급/;
const PARENT =
  /보호자|부모|어머|아버|엄마|아빠|^[부모](?:\(|연락|전화|휴대|핸드|성명)|\([부모]\)|\b(?:parent|guardian|mother|father|mom|dad)/;

/** What a column's heading, or the word before a colon, says is under it. */
export function readHeading(text: string): Heading {
  const words = text
    .slice(0, MAX_HEADING_LENGTH)
    .replace(/([a-z])_?([A-Z])|_/g, '$1 $2')
    .replace(/([가-힣]) /g, '$1')
    .replace(/[*:]/g, '')
    .toLowerCase()
    .trim();
  // A remark in brackets says nothing of the role: 이름(학번).
  const main = words.replace(/ ?\((?!first|last)[^)]*\)?/g, '');
  // 전화영 and 주소연 only begin like headings.
  const fits = (pattern: RegExp) =>
    /^[가-힣]{3}$/.test(text)
      ? pattern.exec(main)?.[0] === main
      : pattern.test(main);
  return {
    text,
    role: ROLES.find(([, pattern]) => fits(pattern))?.[0] ?? null,
    owner: EMERGENCY.test(words)
      ? 'emergency'
      : PARENT.test(words)
        ? 'parent'
        : null,
  };
}

/** Whether it says "name" outright, which a role such as "Player" or 부원 does not. */
export const namesPerson = ({ role, text }: Heading) =>
  (role === 'name' || role === 'given' || role === 'family') &&
  (/name/i.test(text) || NAME_WORD.test(text.replace(/ /g, '')));
