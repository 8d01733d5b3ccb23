const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '**/__tests__/**', 'react-native-web'],
  message: 'The release build must not depend on development code.',
};

const UI_IMPORTS = {
  group: [
    '**/components/**',
    '**/hooks/**',
    '**/navigation/**',
    '**/screens/**',
  ],
  message: 'This layer must not depend on the UI.',
};

const STORE_IMPORTS = {
  group: ['**/store/**'],
  message: 'The store depends on this layer, which must not depend on it.',
};

const SCREEN_IMPORTS = {
  group: ['**/screens/**'],
  message: 'Only src/navigation mounts screens.',
};

const ALERT_IMPORT = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'A native alert stays visible above the app lock. Use a Sheet.',
};

// These exist on a phone but behave differently from Node and Chromium, where the tests run.
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    { name: 'Intl', message: 'Format with src/utils/money or date-fns.' },
    { name: 'URL', message: "React Native's URL is incomplete." },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'MemberExpression[property.name=/^toLocale/]',
      message: 'Format with src/utils/money or date-fns.',
    },
  ],
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: [ALERT_IMPORT], patterns }],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    'server/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/api/schema.d.ts',
  ],
  // The automatic JSX runtime needs no React import.
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: { ...restrictImports(DEVELOPMENT_IMPORTS), ...HERMES_RULES },
    },
    {
      files: ['src/components/**', 'src/hooks/**'],
      rules: restrictImports(DEVELOPMENT_IMPORTS, SCREEN_IMPORTS),
    },
    {
      files: ['src/store/**'],
      rules: restrictImports(DEVELOPMENT_IMPORTS, UI_IMPORTS),
    },
    {
      files: ['src/{api,constants,i18n,services,utils}/**'],
      rules: restrictImports(DEVELOPMENT_IMPORTS, UI_IMPORTS, STORE_IMPORTS),
    },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['__tests__/**'],
      env: { jest: true },
    },
  ],
};
