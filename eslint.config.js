import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const NO_DEV = { regex: '(^|/)(dev|test)(/|$)', message: 'Production code takes fakes through Services.' };
const NO_NODE = { regex: '^node:', message: 'This code runs on the phone.' };
const NO_ADAPTERS = {
  regex: '/platform/device/',
  message: 'Use the interface from Services; only entry points create adapters.',
};
const NO_ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
};
const NO_DATE_INDEX = {
  regex: '^date-fns(/locale)?$',
  allowTypeImports: true,
  message: 'Import date-fns/<name>; Metro bundles the whole index.',
};
const MOBILE_PATTERNS = [NO_DEV, NO_NODE, NO_ADAPTERS, NO_ICON_INDEX, NO_DATE_INDEX];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayer(layer, forbiddenLayers) {
  const message = 'Imports go one way: routes → features → data, platform, ui → core.';
  return restrictImports(
    [`apps/mobile/src/${layer}/**`],
    [...MOBILE_PATTERNS, { regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`, message }],
  );
}

const MISSING_IN_HERMES = 'Hermes does not provide this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/ios', '**/android', 'screenshots', 'test-results']),
  { files: ['apps/mobile/**'], extends: [expoConfig] },
  {
    files: ['apps/mobile/**'],
    // TypeScript already checks what these slow rules do.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  {
    files: ['apps/mobile/test/setup.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // react-native-svg deprecates x and y as transforms, which also flags them as Rect and Text coordinates.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-unnecessary-type-annotations': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false },
      ],
    },
  },
  {
    // Tests are not type-checked, so they get the rules that need no type information.
    files: TEST_FILES,
    extends: [typescriptConfigs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  restrictImports(['apps/server/src/**'], [NO_DEV]),
  restrictImports(
    ['packages/core/src/**'],
    [
      NO_DEV,
      NO_NODE,
      NO_DATE_INDEX,
      { regex: '^(react|expo)', message: 'Core holds pure rules; put this in apps/mobile.' },
    ],
  ),
  restrictImports(['apps/mobile/src/**'], MOBILE_PATTERNS),
  restrictLayer('features', ['app']),
  restrictLayer('data', ['app', 'features', 'ui']),
  restrictLayer('platform', ['app', 'features', 'data']),
  restrictLayer('ui', ['app', 'features', 'data', 'platform']),
  {
    files: ['packages/core/src/**', 'apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'document', 'localStorage'].map((name) => ({
          name,
          message: MISSING_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: MISSING_IN_HERMES })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DurationFormat'].map(
          (property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES }),
        ),
      ],
    },
  },
);
