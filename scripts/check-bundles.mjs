import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const { fileMetadata } = JSON.parse(
  readFileSync('dist-phone/metadata.json', 'utf8'),
);
for (const platform of ['ios', 'android']) {
  const bundle = readFileSync(`dist-phone/${fileMetadata[platform].bundle}`);
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of bytecode`,
  );
  assert(
    !bundle.includes('sampleContacts'),
    `The sample address book is in the ${platform} bundle`,
  );
}
