import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = './apps/mobile/src';
// Each layer may import only those after it. `ui` stands aside: it takes props and touches no store.
const LAYERS = ['navigation', 'screens', 'components', 'flows', 'store', 'lib'];
const FEATURES = ['onboarding', 'timer', 'stats', 'sessions', 'learn', 'scan', 'train', 'settings'];
const TESTS = ['**/*.test.*', 'e2e/**', 'tests/**', 'apps/mobile/jest/**'];
const inApp = (folders) => folders.map((folder) => `${APP}/${folder}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `${APP}/${layer}`,
    from: inApp(LAYERS.slice(0, index + 1)),
  })),
  { target: `${APP}/ui`, from: inApp(LAYERS.slice(0, -1)) },
  { target: inApp(['store', 'lib']), from: `${APP}/ui` },
  ...FEATURES.map((feature) => ({
    target: `${APP}/screens/${feature}`,
    from: `${APP}/screens`,
    except: [`./${feature}`],
  })),
  { target: './packages', from: './apps' },
  { target: './packages/shared', from: './packages/core' },
];

const CORE_ROOT = {
  name: '@cube-timer/core',
  message: 'Import a folder, such as @cube-timer/core/cube, so that only it is bundled.',
};
const DATE_FNS_ROOT = {
  name: 'date-fns',
  message: 'Import one function, such as date-fns/addDays: Metro bundles all of the root.',
};
const restrictImports = (patterns = []) => ({
  'no-restricted-imports': ['error', { paths: [CORE_ROOT, DATE_FNS_ROOT], patterns }],
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'apps/mobile/{android,ios}']),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  // Expo inlines environment variables only in the app's own bundle.
  {
    ignores: ['apps/mobile/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['apps/mobile/jest/**', '**/*.test.tsx'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      ...restrictImports(),
    },
  },
  {
    files: ['apps/mobile/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(App)?Text$/]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A browser ignores a space outside a Text, but on a phone it is an error.',
        },
      ],
    },
  },
  {
    files: ['packages/**/*.ts'],
    ignores: TESTS,
    rules: restrictImports([
      { regex: '^(react|expo|node:)', message: 'The packages are platform-free.' },
    ]),
  },
  {
    files: [`apps/mobile/src/{navigation,screens,components,flows,store,ui}/**`],
    ignores: TESTS,
    rules: restrictImports([
      {
        regex: '^expo(-|$)',
        allowTypeImports: true,
        message: 'Only src/lib touches Expo modules.',
      },
    ]),
  },
);
