import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';
import { IMPORT_ZONES } from './lint/import-zones.mjs';
import {
  CLOCK_READS,
  LITERAL_COLORS,
  MISSING_HERMES_APIS,
  RE_EXPORTS,
  UNSAFE_TRANSACTIONS,
} from './lint/restricted-syntax.mjs';

const TYPESCRIPT_FILES = ['**/*.ts', '**/*.tsx'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'mobile/e2e/**', 'mobile/playwright.config.ts'];
const PHONE_RESTRICTIONS = [...UNSAFE_TRANSACTIONS, ...MISSING_HERMES_APIS, ...RE_EXPORTS];
const TEXT_PROPS = ['.*[lL]abel', '.*[tT]itle', 'message', 'placeholder', 'unit', 'accessibilityHint'];

// eslint-config-expo already registers the typescript-eslint plugin, so only the rules are taken.
function mergeRules(configs) {
  return Object.assign({}, ...configs.map((config) => config.rules));
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/migrations', 'mobile/{ios,android,generated,e2e/output}']),
  expoConfig,
  {
    files: TYPESCRIPT_FILES,
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      ...mergeRules(typescriptConfigs.strict),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The dev and build commands generate this module.
      'import/no-unresolved': ['error', { ignore: ['/generated/food-catalog$'] }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: './{contracts,server,mobile}/tsconfig.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}', 'contracts/src/**/*.ts'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-only', 'jsx-attributes': { include: TEXT_PROPS } }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: the package index adds hundreds of modules to the bundle.',
          })),
        },
      ],
      'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS, ...CLOCK_READS, ...LITERAL_COLORS],
    },
  },
  {
    files: ['mobile/src/adapters/system-clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS, ...LITERAL_COLORS] },
  },
  {
    files: ['mobile/src/ui/theme.ts'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS, ...CLOCK_READS] },
  },
]);
