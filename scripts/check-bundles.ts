import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_MB = 4.8;
const MAX_FONTS_MB = 7.5;

interface ExportMetadata {
  fileMetadata: Record<
    'ios' | 'android',
    { bundle: string; assets: { path: string; ext: string }[] }
  >;
}

const megabytesOf = (paths: string[]) =>
  paths.reduce((sum, path) => sum + statSync(`dist-phone/${path}`).size, 0) /
  1e6;

const { fileMetadata }: ExportMetadata = JSON.parse(
  readFileSync('dist-phone/metadata.json', 'utf8'),
);

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const bytecode = megabytesOf([bundle]);
  const fonts = megabytesOf(
    assets
      .filter(({ ext }) => ['ttf', 'otf'].includes(ext))
      .map(({ path }) => path),
  );
  console.log(
    `${platform}: ${bytecode.toFixed(2)} MB of bytecode, ${fonts.toFixed(2)} MB of fonts`,
  );

  assert(
    bundle.endsWith('.hbc'),
    `The ${platform} bundle is not Hermes bytecode`,
  );
  assert(
    bytecode <= MAX_BYTECODE_MB,
    `The ${platform} bundle is over ${MAX_BYTECODE_MB} MB`,
  );
  assert(
    fonts > 0 && fonts <= MAX_FONTS_MB,
    `The ${platform} fonts are missing or over ${MAX_FONTS_MB} MB`,
  );
  assert(
    !readFileSync(`dist-phone/${bundle}`).includes('sampleContacts'),
    `The sample address book is in the ${platform} bundle`,
  );
}
