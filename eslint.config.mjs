import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const folders = (...names) => `^(\\.\\./)+(${names.join('|')})/`;
const TOOLING = folders('dev', 'test', 'bench', 'tools');
const APP = `^@/|^react|^expo|${folders('app', 'src')}`;
const SERVER = `^@shoal/server|^node:|^(express|pg|drizzle-orm)|${folders('server')}`;

/** Imports run one way: app → src → core ← server. */
function forbidImports(files, patterns, paths = []) {
  const message = 'Imports run one way: see docs/architecture.md.';
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: patterns.map((regex) => ({ regex, message })) }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '.data/', '**/expo-env.d.ts']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}', 'test/screens/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.config.ts', '**/*.d.ts'],
    extends: [ts.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tools/tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    files: ['{app,src,core}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts', message: 'It is incorrect or missing in Hermes on iOS.' },
      ],
    },
  },
  { files: ['{app,src,dev/client}/**'], extends: [reactHooks.configs.flat.recommended] },
  forbidImports(['core/**'], [TOOLING, APP, SERVER]),
  forbidImports(['server/**'], [TOOLING, APP]),
  forbidImports(
    ['index.ts', '{app,src}/**'],
    [TOOLING, SERVER, folders('app')],
    [
      {
        name: 'react-native',
        importNames: ['Text', 'Alert'],
        message: 'Use Text and confirm of the design system.',
      },
      {
        name: 'lucide-react-native',
        allowTypeImports: true,
        message: 'The package root bundles every icon. Import from lucide-react-native/icons/<name>.',
      },
      ...['outfit', 'source-sans-3'].map((family) => ({
        name: `@expo-google-fonts/${family}`,
        message: 'The package root bundles every font weight. Import the subpath of one weight.',
      })),
    ],
  ),
  forbidImports(['src/components/ui/Text.tsx'], [TOOLING, SERVER]),
  forbidImports(['{dev,tools}/**'], [folders('dev', 'test', 'bench')]),
  forbidImports(['bench/**'], [folders('dev', 'test')]),
  forbidImports(['test/**'], [folders('dev', 'bench')]),
);
