// @ts-check
// Rebuilds assets/fonts from the full Noto KR fonts. Other characters fall back to the system font.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const PACKAGES = 'node_modules/@expo-google-fonts';
const FONTS = {
  'NotoSerifKR-Medium': 'noto-serif-kr/500Medium/NotoSerifKR_500Medium.ttf',
  'NotoSansKR-Regular': 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  'NotoSansKR-Medium': 'noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf',
};
/** @type {[number, number][]} */
const BLOCKS = [
  [0x20, 0x24f], // Latin
  [0x1ea0, 0x1ef9], // Vietnamese
  [0x2010, 0x203b], // punctuation
  [0x3000, 0x301f], // CJK punctuation
  [0x3131, 0x3163], // Hangul letters, shown while a syllable is typed
];

/** @type {(first: number, last: number) => number[]} */
const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step);

// Rows B0 to C8 of EUC-KR are the 2,350 common syllables of KS X 1001.
const commonSyllables = new TextDecoder('euc-kr').decode(
  Uint8Array.from(
    range(0xb0, 0xc8).flatMap((row) =>
      range(0xa1, 0xfe).flatMap((cell) => [row, cell]),
    ),
  ),
);
const characters =
  commonSyllables +
  String.fromCodePoint(
    ...BLOCKS.flatMap(([first, last]) => range(first, last)),
  );

await mkdir('assets/fonts', { recursive: true });
for (const [name, source] of Object.entries(FONTS)) {
  const full = await readFile(`${PACKAGES}/${source}`);
  await writeFile(
    `assets/fonts/${name}.ttf`,
    await subsetFont(full, characters, { targetFormat: 'sfnt' }),
  );
}
await copyFile(
  `${PACKAGES}/noto-sans-kr/LICENSE_FONT`,
  'assets/fonts/NotoSansKR-LICENSE.txt',
);
await copyFile(
  `${PACKAGES}/noto-serif-kr/LICENSE_FONT`,
  'assets/fonts/NotoSerifKR-LICENSE.txt',
);
