import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];
const devAndTest = ['**/dev/**', '**/test/**', '@vialdesk/dev*'];

/** A server feature may import only the features listed before it, so none can form a circle. */
const serverFeatures = [
  'mail',
  'media',
  'documents',
  'notifications',
  'audit',
  'staff',
  'labs',
  'auth',
  'live',
  'exports',
  'ledger',
  'settlements',
  'disposals',
  'orders',
  'alerts',
  'pipeline',
  'reports',
  'bookings',
  'dues',
  'payments',
  'cheques',
  'cash',
  'quality',
  'home',
];

function forbidImports(files, group) {
  return {
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [...group, ...devAndTest] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  { files: ['mobile/**', 'dev/app/**', 'test/native/**'], extends: [expo] },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-control-regex': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The type check already covers what these do.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.cjs', 'mobile/*.js', 'test/native/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(['domain/**'], ['node:*', '@vialdesk/*', '**/server/**', '**/mobile/**']),
  {
    files: ['domain/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The domain takes the time as an argument.',
        },
      ],
    },
  },
  forbidImports(['mobile/**'], ['@vialdesk/server', '**/server/**']),
  forbidImports(
    ['mobile/app/(*)/**', 'mobile/components/**'],
    ['@vialdesk/server', '**/server/**', 'axios', '@/services/http'],
  ),
  forbidImports(['server/**'], ['@vialdesk/mobile', '**/mobile/**']),
  serverFeatures.flatMap((feature, place) => {
    const barred = ['@vialdesk/mobile', ...serverFeatures.slice(place + 1).map((f) => `../${f}/*`)];
    return [
      forbidImports([`server/src/${feature}/**`], barred),
      forbidImports([`server/src/${feature}/*routes.ts`], [...barred, 'drizzle-orm', 'pg']),
    ];
  }),
);
