const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const { PHONE_IMPORTS, PHONE_PROPERTIES, PHONE_SYNTAX } = require('./dev/lint/phoneRules');

const MODULES = readdirSync(join(__dirname, 'src/modules'));
const PURE_MODULES = ['units', 'geometry', 'framing', 'calculators', 'drawing', 'storage'];
const TESTS = ['**/*.test.{ts,tsx}'];

const toModulePath = (name) => `./src/modules/${name}`;
const impureModulePaths = MODULES.filter((name) => !PURE_MODULES.includes(name)).map(toModulePath);

const IMPORT_ZONES = [
  {
    target: ['./src', './index.tsx'],
    from: ['./dev', './e2e', './bench'],
    message: 'The release must build without development files.',
  },
  {
    target: ['./src/models', './src/constants'],
    from: ['./src/modules', './src/components', './src/hooks'],
    message: 'Models and constants import only each other.',
  },
  {
    target: ['./src/components', './src/hooks', ...PURE_MODULES.map(toModulePath)],
    from: impureModulePaths,
    message: 'Shared and pure code imports only pure modules.',
  },
  {
    target: PURE_MODULES.map(toModulePath),
    from: ['./src/components', './src/hooks'],
    message: 'A pure module has no interface code.',
  },
  ...MODULES.map((name) => ({
    target: [
      './index.tsx',
      './src/App.tsx',
      './src/components',
      './src/hooks',
      ...MODULES.filter((otherName) => otherName !== name).map(toModulePath),
    ],
    from: toModulePath(name),
    except: ['./index.ts'],
    message: 'Import a module through its index.ts.',
  })),
];

const INTERFACE_PACKAGES = {
  regex: '^(react|expo|lucide|@react|@expo|@shopify|@gorhom|@tanstack)',
  message: 'A pure module runs in plain Node.',
};

const DEVICE_PACKAGES = {
  regex:
    '^(expo-(clipboard|crypto|document-picker|file-system|haptics|keep-awake|print|sharing|sqlite)|@react-native-async-storage|@react-native-community/netinfo)',
  message: 'Reach the device through Services.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: PHONE_IMPORTS, patterns }],
});

module.exports = defineConfig(
  { ignores: ['dist', 'android', 'ios', '.expo', 'coverage', 'test-results'] },
  expoConfig,
  {
    files: ['*.js', 'dev/**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 250],
      // The type checker covers these, and they would parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...PHONE_PROPERTIES],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX],
      ...restrictImports(DEVICE_PACKAGES),
    },
  },
  { files: ['src/modules/device/**'], ignores: TESTS, rules: restrictImports() },
  {
    files: PURE_MODULES.map((name) => `src/modules/${name}/**/*.ts`),
    ignores: TESTS,
    rules: restrictImports(INTERFACE_PACKAGES),
  },
);
