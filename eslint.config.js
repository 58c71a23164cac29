import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const STAND_INS = ['**/dev/**', '**/test/**', '**/bench/**', '@neeljyot/dev-*'];
const APP = ['@neeljyot/frontend*', '**/frontend/**'];
const SERVER = ['@neeljyot/backend*', '**/backend/**'];

/** One row of the import rules in docs/architecture.md. */
const mayNotImport = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: [...STAND_INS, ...group], message: 'See docs/architecture.md.' }] },
    ],
  },
});

const READS_CLOCK = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: 'Take the time from the clock that is handed in.',
};
const READS_ENVIRONMENT = {
  selector: "MemberExpression[object.name='process'][property.name='env'], [name='__DEV__']",
  message: 'Only entry points read the environment.',
};
const COLOUR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Use a colour role from constants/colours.',
};
const UNTRANSLATED = {
  selector:
    'JSXText[value=/[A-Za-z]/], JSXAttribute[name.name=/^(title|subtitle|caption|hint|body|placeholder|.*[lL]abel)$/] > Literal[value=/[A-Za-z]/]',
  message: 'Words come from the locale files.',
};
const NOT_IN_HERMES = {
  selector: 'MemberExpression[property.name=/^(toSorted|groupBy|Segmenter)$/]',
  message: 'Phones do not have this.',
};

const mayNotWrite = (files, ignores, ...syntax) => ({
  files,
  ignores,
  rules: { 'no-restricted-syntax': ['error', ...syntax] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '**/android', '**/ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  {
    files: ['{domain,backend,frontend,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNullish: false }],
    },
  },
  {
    files: ['{frontend,dev/browser,dev/phone}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }] },
  },
  {
    files: ['**/{metro,react-native}.config.js', 'test/frontend/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  mayNotImport(['domain/**'], [...APP, ...SERVER, 'node:*', 'react*', 'expo*']),
  mayNotImport(['backend/**'], APP),
  mayNotImport(['backend/src/services/**'], [...APP, '**/routers/**', '**/adapters/**', 'fastify']),
  mayNotImport(['backend/src/routers/**'], [...APP, '**/db/**', '**/adapters/**', 'drizzle-orm']),
  mayNotImport(['frontend/**'], SERVER),
  mayNotImport(['frontend/{hooks,stores}/**'], [...SERVER, '@/lib/device/*', 'axios']),
  mayNotImport(
    ['frontend/{app,components}/**'],
    [...SERVER, '@/lib/device/*', '@/lib/api/client', 'axios'],
  ),
  mayNotImport(
    ['frontend/components/ui/**'],
    [...SERVER, '@/lib/device/*', '@/lib/api/*', '@/stores/*', '@/components/*'],
  ),

  mayNotWrite(
    ['{domain,backend}/src/**'],
    ['**/main.ts', 'backend/src/context.ts'],
    READS_CLOCK,
    READS_ENVIRONMENT,
  ),
  mayNotWrite(['domain/src/**'], [], READS_CLOCK, READS_ENVIRONMENT, NOT_IN_HERMES),
  mayNotWrite(
    ['frontend/**/*.{ts,tsx}'],
    ['frontend/{index,app.config}.ts', 'frontend/constants/colours.ts'],
    READS_ENVIRONMENT,
    COLOUR_LITERAL,
    UNTRANSLATED,
    NOT_IN_HERMES,
  ),
);
