const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescript = require('typescript-eslint')

// Each directory may import only itself and the ones before it.
const LAYERS = [
  'types',
  'config',
  'lang',
  'utils',
  'services',
  'context',
  'forms',
  'components',
  'hooks',
  'screens',
  'navigation',
  'dev',
]

const forbidImports = (target, sources) => ({ target, from: sources })

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'types/api.generated.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      curly: 'error',
      'func-style': 'error',
      // Playwright requires this pattern in a fixture that depends on no other.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'react/no-multi-comp': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...LAYERS.slice(0, -1).map((layer, index) =>
              forbidImports(layer, LAYERS.slice(index + 1)),
            ),
            // Requests go through hooks, and hooks draw nothing.
            forbidImports(['forms', 'components', 'screens', 'navigation'], ['services']),
            forbidImports('hooks', ['forms', 'components']),
            forbidImports(['App.tsx', 'index.ts'], ['dev']),
          ],
        },
      ],
    },
  },
)
