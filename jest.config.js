/** Returns a pattern that excludes all of node_modules from transformation except `packageNames`. */
function createTransformIgnorePattern(packageNames) {
  return `/node_modules/(?!(${packageNames.join('|')}))`;
}

const ES_MODULE_PACKAGES = [
  'memoize-one',
  'fast-check',
  'pure-rand',
  'three',
  'pngjs',
  'kysely',
  'jose',
  'fastify-type-provider-zod',
];
const NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'sonner-native',
  'lucide-react-native',
];

// The CommonJS entry of three is deprecated, and Metro does not use it.
const THREE_MODULE_MAPPING = { '^three$': '<rootDir>/node_modules/three/build/three.module.js' };

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testPathIgnorePatterns: ['<rootDir>/src/adapters/'],
    moduleNameMapper: THREE_MODULE_MAPPING,
    transform: { '\\.m?[jt]s$': '@swc/jest' },
    transformIgnorePatterns: [createTransformIgnorePattern(ES_MODULE_PACKAGES)],
  };
}

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
    moduleNameMapper: {
      ...THREE_MODULE_MAPPING,
      // Metro resolves this package to its source through the "react-native" field.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      createTransformIgnorePattern([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES]),
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each screen suite loads the whole app, so a worker is restarted before its heap fills.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{src,dev}/**/*.test.ts',
      '<rootDir>/test/integration/**/*.test.ts',
    ]),
    createNodeProject('server', [
      '<rootDir>/server/**/*.test.ts',
      '<rootDir>/test/server/**/*.test.ts',
    ]),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
