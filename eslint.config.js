const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const UI_LAYERS = ['components', 'context', 'hooks', 'navigation', 'theme'];
const UI_DEPENDENCIES = [...UI_LAYERS, 'domain', 'formats', 'services', 'store'];

/** Maps each directory of src/ to the sibling directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  formats: ['domain'],
  db: ['domain'],
  services: ['domain', 'formats'],
  store: ['db', 'domain', 'formats', 'services'],
  theme: ['domain'],
  context: UI_DEPENDENCIES,
  hooks: UI_DEPENDENCIES,
  components: UI_DEPENDENCIES,
  screens: UI_DEPENDENCIES,
  navigation: [...UI_DEPENDENCIES, 'screens'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...new Set([layer, ...allowedLayers])].map((name) => `./${name}`),
  message: 'See the import rules in docs/architecture.md.',
}));

const entryZones = [
  {
    target: ['./src', './modules', './App.tsx', './index.ts'],
    from: ['./dev', './test', './e2e', './bench'],
    message: 'Release code must not import development code.',
  },
  {
    target: ['./src', './App.tsx'],
    from: './modules',
    message: 'Only index.ts imports the store billing module.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'process'],
    },
  },
  {
    files: ['src/domain/**', 'src/formats/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', 'zustand'] },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
