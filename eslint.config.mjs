import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import playwright from 'eslint-plugin-playwright';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP_FILES = ['app/**/*.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NO_DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|scripts|server)/',
  message: 'Production code must work with dev/, test/, e2e/, scripts/ and server/ deleted.',
};
const NO_PLATFORM_CODE = {
  regex: '^(\\.\\./)+(src/)?platform/',
  message: 'Only entry points import src/platform. Use the interface in src/services.',
};
const NO_DEVICE_LIBRARIES = {
  group: [
    '@react-native-community/datetimepicker',
    'expo-file-system',
    'expo-notifications',
    'expo-secure-store',
    'expo-sharing',
    'expo-widgets',
    'react-native-maps',
  ],
  message: 'Only src/platform imports device-only libraries.',
};
const NO_REACT = {
  regex: '^(react|expo|@expo/|@react-native|@tanstack/react)',
  message: 'This layer runs in plain Node, so it imports neither React nor React Native.',
};

/** Returns the config that restricts what the source files under `directory` import. */
function restrictLayerImports(directory, forbiddenLayers, ...otherPatterns) {
  const upwardImports = {
    // The routes are at least two levels up. `../app/` is src/components/app/.
    regex: `^(\\.\\./)+(${['\\.\\./app', ...forbiddenLayers].join('|')})/`,
    message: 'Imports run one way: app, components, hooks, lib, db and api, domain.',
  };
  const patterns = [NO_DEVELOPMENT_CODE, NO_PLATFORM_CODE, NO_DEVICE_LIBRARIES, upwardImports];
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, ...otherPatterns] }] },
  };
}

const NO_ENVIRONMENT_BRANCHES = [
  {
    selector: "Identifier[name='__DEV__']",
    message: 'Pass a stand-in from a dev entry point instead of branching on __DEV__.',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Pass a stand-in from dev/browser instead of branching on the web platform.',
  },
];
const NO_RAW_STYLE_VALUES = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
    message: 'Use a colour from src/constants/theme.ts.',
  },
  {
    selector:
      'Property[key.name=/^font(Size|Family|Weight)$/] > Literal.value, JSXAttribute[name.name=/^font(Size|Family|Weight)$/] Literal',
    message: 'Use the type scale in src/constants/theme.ts.',
  },
];
const NO_UNTRANSLATED_TEXT = [
  {
    selector:
      'JSXText[value=/[a-z]/i], JSXAttribute[name.name=/^(accessibility(Label|Hint)|aria-label|label|placeholder|title)$/] > Literal[value=/[a-z]/i]',
    message: 'User-visible text belongs in src/i18n/locales.',
  },
];

export default defineConfig(
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/*.generated.ts',
    '**/expo-env.d.ts',
    'android/',
    'ios/',
    'playwright-report/',
    'test-results/',
  ]),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves assets through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|wav|zip)$'] }],
      // TanStack Query and Playwright take `void` as a type argument.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  { files: ['**/*.tsx', '**/use[A-Z]*.ts'], extends: [reactHooks.configs.flat.recommended] },

  // Rules that need type information are slow, so they cover production code only.
  {
    files: ['index.ts', ...APP_FILES, 'server/src/**/*.ts'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-imports': ['error', { patterns: [NO_DEVELOPMENT_CODE] }],
    },
  },

  restrictLayerImports('app', []),
  restrictLayerImports('src/components', []),
  restrictLayerImports('src/{hooks,services}', ['components']),
  restrictLayerImports('src/lib', ['components', 'hooks'], NO_REACT),
  restrictLayerImports('src/db', ['components', 'hooks', 'lib', 'api'], NO_REACT),
  restrictLayerImports('src/api', ['components', 'hooks', 'lib', 'db'], NO_REACT),
  restrictLayerImports('src/{domain,i18n}', ['components', 'hooks', 'lib', 'db', 'api'], NO_REACT),
  restrictLayerImports('src/constants', ['components', 'hooks', 'lib', 'db', 'api']),
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, 'src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...NO_ENVIRONMENT_BRANCHES,
        ...NO_RAW_STYLE_VALUES,
        ...NO_UNTRANSLATED_TEXT,
      ],
    },
  },

  {
    files: [...TEST_FILES, '**/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', '**.expect', 'fc.assert'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='mock'] > Literal[value=/^\\./]",
          message: "Pass a fake in instead of mocking one of the project's modules.",
        },
      ],
    },
  },
  { files: ['server/**'], settings: { jest: { globalPackage: 'vitest' } } },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['e2e/**/*.{spec,screenshots}.ts'],
    extends: [playwright.configs['flat/recommended']],
    rules: {
      'playwright/expect-expect': [
        'error',
        {
          assertFunctionNames: ['saveScreenshot', 'captureScreen'],
          assertFunctionPatterns: ['^expect'],
        },
      ],
    },
  },
);
