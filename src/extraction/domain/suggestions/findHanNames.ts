import {
  anyOf,
  collectCandidates,
  TITLE_MARK,
  words,
  type Candidate,
} from './candidate';

const TITLES = words(
  'さん さま 様 くん ちゃん 先輩 後輩 先生 部長 課長 社長 店長 老师 同学 学长 学姐 经理 教授 师傅 医生',
);
// The first character of common Chinese and Japanese surnames.
const SURNAME_STARTS =
  '王李张張刘劉陈陳杨楊黄赵吴周徐孙马朱胡郭何林罗高郑梁谢宋唐许韩冯邓曹彭曾肖田董潘袁蔡蒋余杜叶程魏苏吕丁沈欧金朴崔佐鈴伊渡山中小加吉松井木斎清森池橋阿石前藤後岡長村近坂遠青西福太三原竹';

const HAN = '\\u3005\\u3400-\\u9fff';
const KANA = '\\u3041-\\u30fa\\u30fc';
const TITLE = new RegExp(`${anyOf(TITLES)}(?![${HAN}${KANA}])`, 'g');
const GROUP = new RegExp(
  `[${HAN}${KANA}]+(?:[部課课科系班会社店馆館院站司]|大学|高校|中学)(?![${HAN}${KANA}])`,
  'g',
);
// Japanese names have one space inside.
const STRETCH = new RegExp(`[${HAN}${KANA}]+(?: [${HAN}${KANA}]+)*`, 'g');
const NAME = new RegExp(`^[${HAN}]{1,3} ?(?:[${HAN}]{1,3}|[${KANA}]{2,4})$`);

function judge(name: string): Candidate {
  if (!NAME.test(name)) return { name, score: 0 };
  return {
    name,
    score:
      2 +
      (SURNAME_STARTS.includes(name.charAt(0)) ? 2 : 0) +
      (name.includes(' ') ? 1 : 0),
  };
}

export function findHanNames(text: string): Candidate[] {
  // 阿部 and 服部 end like a department, so a two-character word is left alone.
  const masked = text
    .replace(TITLE, TITLE_MARK)
    .replace(GROUP, (word) => (word.length > 2 ? '|' : word));
  return collectCandidates(masked, STRETCH, judge);
}
