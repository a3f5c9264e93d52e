import { spawnSync } from 'node:child_process';

/** The lines that ESLint rejects as errors, if they made up a file at this path. */
function rejected(path, lines) {
  const { stdout } = spawnSync(
    'npx',
    [
      'eslint',
      '--quiet',
      '--format=json',
      '--stdin',
      `--stdin-filename=${path}`,
    ],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout);
  return lines.filter((_, index) =>
    messages.some(({ line }) => line === index + 1),
  );
}

test('lint rejects harmful contact calls, upward imports and what Hermes lacks', () => {
  const allowed = [
    "import { Contact } from 'expo-contacts';",
    "new Contact('1').patch({});",
    '[1].sort();',
  ];
  const banned = [
    "import { updateContactAsync } from 'expo-contacts/legacy';",
    "import { getContactsAsync } from 'expo-contacts';",
    "import { useBatch } from '@/batch';",
    "new Contact('1').update({});",
    '[1].toSorted();',
    'Object.groupBy([], String);',
    '/a/v.test("a");',
    'new RegExp("a", "v");',
    'new Intl.Segmenter();',
    'new Intl.RelativeTimeFormat();',
    'new Intl.PluralRules();',
    'let loose: any;',
  ];
  expect(rejected('src/contacts/example.ts', [...allowed, ...banned])).toEqual(
    banned,
  );
});

test('lint lets rules import only other rules and the listed libraries', () => {
  const banned = [
    "import { useState } from 'react';",
    "import { Platform } from 'react-native';",
    "import { Contact } from 'expo-contacts';",
    "import { createStore } from 'zustand/vanilla';",
    "import { queryOptions } from '@tanstack/react-query';",
    "import { addressBook } from '../api';",
    "import { queryClient } from '@/lib/queryClient';",
  ];
  expect(
    rejected('src/contacts/domain/example.ts', [
      "import { cleanText } from '@/lib/domain/cleanText';",
      "import { undoRenames } from './undoRenames';",
      "import * as v from 'valibot';",
      ...banned,
    ]),
  ).toEqual(banned);
});
