const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The framework-free directories of src, each with the other directories that it may import. */
const PURE_DIRECTORIES = {
  engine: [],
  editor: ['engine'],
  drawing: ['engine'],
  scene: ['engine'],
  protocol: ['engine'],
  'plan-set': ['engine', 'drawing', 'protocol'],
};

const pureZones = Object.entries(PURE_DIRECTORIES).map(([directory, dependencies]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...dependencies].map((name) => `./${name}`),
  message: `src/${directory} may import only: ${[directory, ...dependencies].join(', ')}.`,
}));

const featureZones = readdirSync('./src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features do not import each other. Move shared code to src/project or src/ui.',
}));

const layerZones = [
  {
    target: './src/!(app|features)/**',
    from: './src/{app,features}/**',
    message: 'Only routes import features. Move shared code to src/project or src/ui.',
  },
  {
    target: ['./src/!(adapters)/**', './src/*.tsx'],
    from: './src/adapters/**',
    message: 'Only entry points import adapters. Call useServices() instead.',
  },
  { target: './src', from: './server', message: 'Share code through src/protocol.' },
  {
    target: './server',
    from: './src',
    except: ['./protocol'],
    message: 'The server may import only src/protocol.',
  },
  {
    target: ['./src', './server', './index.tsx'],
    from: ['./dev', './test', './bench'],
    message: 'Production code receives test doubles as parameters from an entry point in dev.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/build', 'screenshots', 'test-results', '**/.expo', 'ios', 'android']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc']",
          message: 'fast-check runs asynchronously. Without await, the test cannot fail.',
        },
      ],
      // The type checker reports unknown namespace members.
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...pureZones, ...featureZones, ...layerZones] },
      ],
    },
  },
  {
    files: Object.keys(PURE_DIRECTORIES).map((directory) => `src/${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|rxdb|zustand)',
              message: 'This directory is framework-free. Pass values in as parameters.',
            },
          ],
        },
      ],
    },
  },
]);
