const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A folder imports only from the lines below its own.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['convert', 'batch'],
  ['extraction', 'history'],
  ['categories', 'contacts', 'settings', 'clipboard'],
  ['components'],
  ['design-system', 'strings', 'lib'],
];
const zones = LAYERS.flatMap((layer, depth) =>
  layer.flatMap((folder) =>
    LAYERS.slice(0, depth + 1)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => ({ target: `src/${folder}`, from: `src/${other}` })),
  ),
);
// Rules import only other rules and these libraries.
const RULE_LIBRARIES = [
  'es-hangul',
  'libphonenumber-js/min',
  'papaparse',
  'valibot',
];
const ruleZone = {
  target: 'src',
  from: 'src',
  except: LAYERS.flat().map((folder) => `./${folder}/domain`),
  message: 'Rules import only other rules.',
};
const MISSING_IN_HERMES = 'Hermes lacks this.';

module.exports = [
  { ignores: ['dist/', 'dist-*/', '.expo/'] },
  ...expo,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['*.{ts,tsx}', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': [
        'error',
        {
          name: 'expo-contacts/legacy',
          message: 'Its update damages contacts.',
        },
        {
          name: 'expo-contacts',
          allowImportNames: [
            'Contact',
            'ContactField',
            'ContactsPermissionResponse',
            'getPermissionsAsync',
            'requestPermissionsAsync',
          ],
          message: 'The older functions throw in this SDK.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'groupBy', message: MISSING_IN_HERMES },
        ...['Segmenter', 'RelativeTimeFormat', 'PluralRules'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: MISSING_IN_HERMES,
          }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal, JSXText[value=/\\S|^ +$/]',
          message:
            'Words belong in the catalogue, and a stray space outside Text is an error on a phone.',
        },
        {
          selector:
            "Literal[regex.flags=/v/], [callee.name='RegExp'][arguments.1.value=/v/]",
          message: MISSING_IN_HERMES,
        },
        {
          selector:
            "MemberExpression[property.name='update']:not([object.name=/^(log|stored[A-Z].*)$/])",
          message:
            'Only stored documents have update(). On a contact it replaces everything: use patch().',
        },
      ],
    },
  },
  {
    files: ['src/*/domain/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...zones, ruleZone] }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(?!\\.|@/|(${RULE_LIBRARIES.join('|')})$)`,
              message: 'Rules are pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
];
