import { allFakers } from '@faker-js/faker';
import * as fc from 'fast-check';
import { cleanText } from '@/lib/domain/cleanText';
import { isPlainName } from './isPlainName';
import { readTypedName } from './readName';
import { suggestName } from './suggestName';

const cells = (table) => table.trim().split(/\s*[|\n]\s*/);

test.each(
  cells(`
  Min-ji Kim | Kim Tae Hyung | kim tae hyung | Hyung-min Son | Lee Dong Uk | Hwang Ui-jo | WANG Xiao Ming
  NISHIMURA Kenji | Samantha Barber | Grace Church | Ann Blankenship | Jackie Chan | John smith | JJ Smith
  Pike, Nora | van der Berg, Anna | Dr. Ida Stone | Owen Marsh Jr. | Owen Marsh, Jr. | J.K. Marsh | Ta Minh Anh
  Nguyen The Anh | María José de la Cruz | Liam O’Connell | DeShawn McDonald | Kevin 김 | Mom
  Mary Jane Pine | CARLOS MELO | Thế Huấn Đỗ | Božetěch Novák | Dr. Ida Frame Jr.
  김한샘 | 남궁민수 | 김형수 | 김동기 | 박새로이 | 김 하린 | 하린 김 | 김 하 린 | 제임스 스미스 | 엄마 | 사장님
  阿部 寛 | 伊藤さくら | 𠮷田 花 | 部谷 花子 | ジョン・スミス | 欧阳娜 | 王清华 | Иван Петров | محمد بن علي | राहुल शर्मा | สมชาย ใจดี
`),
)('%s is plain', (text) => {
  expect(isPlainName(text)).toBe(true);
});

test.each([
  '',
  ...cells(`
  23 류하은 | Robotics/Sumi | SNU Jiho | ACME Nora Pike | Nora Pike (Work) | Lena Voss, Northwind | Minji Mom
  MIT-Owen Lane | Tom Reed Church | Ji Young Park, Hooli | Ida Stone paid | Luis mows lawns
  Tess Quill she/her | Minsu hyung | Tanaka-san | MinjiWork | Likelion Chaewon Lim | Nora Pike, Owen Marsh
  nora@example.com | 010-5555-1234 | ADA#2 | ❤️Mom | ❤️ | 양준오 대리 | 양준오대리 | 김대리 | 박지수 엄마 | 지우맘
  민수형 | 정우형 | 블루문 김하린 | 블루문김하린 | 김민지A | 김민지 박서준 | 경영학과 | 田中さん | 华为 李思远
`),
])('%s is not plain', (text) => {
  expect(isPlainName(text)).toBe(false);
});

// Each of these labels can be a part of a real name.
const templates = {
  current: [
    '{name}형',
    '{name}님',
    '남{name}',
    '새봄/{name}',
    'YU - {name}',
    '{name}-A',
    '{name} Church',
    '{name} Law',
    'Kim Lab/{name}',
    'Hikers/{name}',
  ],
  former: [],
};

function expectKeptWhole(names) {
  const readings = names.map((name) => readTypedName(name, templates));
  const cut = readings.filter(
    ({ original, name, suggestion }) =>
      name !== original || suggestion || suggestName(original),
  );
  const heldBack = readings.filter(({ concern }) => concern);
  expect(cut).toEqual([]);
  expect(heldBack.length).toBeLessThanOrEqual(names.length / 100);
}

const UNSPACED = ['ko', 'ja', 'zh_CN', 'zh_TW'];
const SPACED =
  'en en_IN en_NG de fr es pt_BR it nl pl sv tr vi ru el ar he th'.split(' ');

test.each([...UNSPACED, ...SPACED])(
  'no name of the locale %s is cut, and few are held back',
  (locale) => {
    const faker = allFakers[locale];
    faker.seed(1);
    const names = Array.from({ length: 500 }).flatMap(() => {
      const [given, family] = [
        faker.person.firstName(),
        faker.person.lastName(),
      ];
      return [
        `${family} ${given}`,
        UNSPACED.includes(locale) ? family + given : `${given} ${family}`,
      ];
    });
    expectKeptWhole(names.map(cleanText));
  },
);

test('no romanised Korean name is cut in any usual spelling, and few are held back', () => {
  const oneOf = (list) => fc.constantFrom(...list.trim().split(/\s+/));
  const capital = (word) => word[0].toUpperCase() + word.slice(1);
  const surname = oneOf(`
    Kim Gim Lee Yi Rhee Park Bak Choi Jung Jeong Chung Kang Cho Yoon Yun Jang Lim Im Han Oh Seo Suh Shin Kwon
    Hwang Ahn An Song Ryu Yoo Yu Jeon Hong Ko Moon Son Bae Baek Heo Nam No Ha Do Ma Ra Namgung`);
  const syllable = oneOf(`
    a ah bin bo chae chan da do dong eun ga gyu ha han hee ho hoon hye hyeon hyeong hyo hyun hyung il in jae ji
    jin joo jun kyung mi min na nim ok ra rin saem san sang seo seok seung si so soo su sun sung tae ui uk won
    woo ye yeon yong young yu yun`);
  const names = fc
    .sample(fc.tuple(surname, syllable.map(capital), syllable), {
      seed: 1,
      numRuns: 500,
    })
    .flatMap(([family, first, last]) =>
      ['', '-', ' ']
        .flatMap((gap) => [first + gap + last, first + gap + capital(last)])
        .flatMap((given) => [
          `${given} ${family}`,
          `${family} ${given}`,
          `${family}, ${given}`,
          `${family.toUpperCase()} ${given}`,
          `${family} ${given}`.toUpperCase(),
          `${given} ${family}`.toLowerCase(),
        ]),
    );
  expectKeptWhole(names);
});
