import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbid = (...rules) => ({
  'no-restricted-imports': [
    'error',
    { patterns: rules.map(([group, message]) => ({ group, message })) },
  ],
});

const notServer = [['**/server/**', 'zod'], 'The app shares only domain/ with the server.'];
const notApp = [['**/app/**'], 'The server shares only domain/ with the app.'];
const notAxios = [['axios', '**/api/client'], 'Only src/api calls the network; use its hooks.'];

/** What is in server/, lowest first. Each may import only those before it. */
const SERVER_LAYERS = [
  'version.js',
  'operator-error.js',
  'addresses.js',
  'spreadsheet.js',
  'db',
  'http',
  'settings',
  'operator',
  'fares',
  'accounts',
  'requests',
  'sailings',
  'bookings',
  'mail',
  'deletion',
  'shipping',
  'repairs',
  'timetable',
  'backup',
  'api',
  'sweep.js',
  'listen.js',
  'commands',
  'cli.js',
];
const serverZones = SERVER_LAYERS.map((layer, index) => ({
  target: `server/${layer}`,
  from: 'server',
  except: SERVER_LAYERS.slice(0, index + 1),
  message: 'The server imports one way: see SERVER_LAYERS in eslint.config.js.',
}));

const SCREENS = 'app/src/screens';
const screenZones = [
  ...readdirSync(`${import.meta.dirname}/${SCREENS}`).map((subject) => ({
    target: `${SCREENS}/${subject}`,
    except: [subject],
  })),
  { target: ['app/src/components', 'app/src/hooks'] },
].map((zone) => ({
  ...zone,
  from: SCREENS,
  message: 'What several subjects use belongs in components/ or hooks/.',
}));

const restrictPaths = (zones) => ({
  'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
});

const WORDS = '/[A-Za-z]{2}/';
const TEXT_PROPS =
  '/^(aria-label|accessibilityHint|label|spoken|title|subtitle|body|message|hint|placeholder|intro|confirm|keep|detail)$/';
const TEXT_PLACES = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${TEXT_PROPS}]`,
  `JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer`,
];
const LITERAL_TEXT = [
  `JSXText[value=${WORDS}]`,
  `Property[key.name=${TEXT_PROPS}] > Literal.value[value=${WORDS}]`,
  `CallExpression[callee.name='showToast'] > Literal:first-child`,
  ...TEXT_PLACES.flatMap((place) => [
    place,
    `${place} > :matches(ConditionalExpression, LogicalExpression)`,
  ]).flatMap((place) => [
    `${place} > Literal[value=${WORDS}]`,
    `${place} > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
  ]),
];

// React Compiler keeps what a render computed until its inputs change, and cannot see these change.
const RENDERS = ':matches(FunctionDeclaration, FunctionExpression, VariableDeclarator)';
const UNSEEN_CHANGE = [
  '[callee.name=/^(today|daysFromToday|(dropoff|sailing)Window|checkForm|(blank|saved)Draft)$/]',
  '[callee.name=/^(current(Time|Text|Language|UserId)|knownBookings)$/]',
  '[callee.property.name=/^(getState|getQuery(Data|State)|isFocused)$/]',
  '[callee.object.name="Date"][callee.property.name="now"]',
];
const READ_IN_RENDER = `${RENDERS}[id.name=/^(use)?[A-Z][a-z]/] CallExpression:matches(${UNSEEN_CHANGE}):not(:function :function *)`;

export default [
  { ignores: ['web/', 'app/dist/', 'app/.expo/', 'bench/.work/', '**/node_modules/'] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['domain/**', '!domain/test/**', 'app/src/**', 'app/App.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['domain/**'],
    ignores: ['domain/test/**'],
    rules: forbid([
      ['**/app/**', '**/server/**', 'node:*', 'zod', 'react*'],
      'domain/ is pure and stands alone.',
    ]),
  },
  {
    files: ['server/**'],
    plugins: { import: imports },
    rules: {
      ...forbid(notApp),
      ...restrictPaths(serverZones),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        { groups: ['builtin', 'external', 'parent', 'sibling'], alphabetize: { order: 'asc' } },
      ],
    },
  },
  {
    files: ['server/**'],
    ignores: ['server/db/**', 'server/test/**'],
    rules: forbid(notApp, [['**/db/bare.js'], 'Declare a query with db/query.js.']),
  },
  {
    files: ['app/**/*.js'],
    plugins: { import: imports, react, 'react-hooks': hooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        process: 'readonly',
        require: 'readonly',
        __DEV__: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules/(?!@seberang)'] },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      ...hooks.configs.flat.recommended.rules,
      'react-hooks/exhaustive-deps': 'error',
      'react/prop-types': 'off',
      // Metro makes a name that is not exported undefined, without a word.
      'import/named': 'error',
      ...restrictPaths(screenZones),
    },
  },
  { files: ['app/App.js', 'app/src/**'], rules: forbid(notServer) },
  { files: ['app/src/screens/**'], rules: forbid(notServer, notAxios) },
  {
    files: ['app/src/components/**'],
    rules: forbid(notServer, [['axios', '**/api/*'], 'Components get their data from screens.']),
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/styles/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour values live in src/styles/theme.js.',
        },
        {
          selector: READ_IN_RENDER,
          message:
            'A render reads the clock, a store or the focus through a hook, such as useDated.',
        },
        ...LITERAL_TEXT.map((selector) => ({
          selector,
          message: 'Words live in domain/catalogue.',
        })),
      ],
    },
  },
  { files: ['app/src/styles/palette.js'], languageOptions: { sourceType: 'commonjs' } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  {
    // Code that runs in a page: the web twins, and functions handed to Chromium.
    files: ['app/**/*.web.js', 'e2e/**', 'bench/app/**', 'scripts/*.js'],
    languageOptions: { globals: globals.browser },
  },
];
