const path = require('node:path');

// Without this, jest-expo replaces the global fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Dependencies that ship only ES modules, in addition to those that jest-expo transforms. */
const ES_MODULE_PACKAGES = [
  '@msw',
  '@noble',
  '@open-draft',
  '@scure',
  '@shopify',
  'cookie',
  'escape-goat',
  'lucide-react-native',
  'msw',
  'rettime',
  'until-async',
];

// Each project has its own transform cache, so there is only one for each platform.
function buildProject(platform, testDirectories) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    babelrc: false,
    configFile: require.resolve('./test/babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    ...preset,
    displayName: platform,
    rootDir: path.join(__dirname, '../..'),
    roots: testDirectories.map((directory) => `<rootDir>/${directory}`),
    testEnvironment: require.resolve('./test/environment.js'),
    resolver: 'react-native-worklets/jest/resolver.js',
    // A global lookup is slow inside Jest's sandbox, and React does several for each element.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: [require.resolve('./test/setup.ts')],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker retains memory from each test file, and a large process can need more than Jest's 500 ms to exit.
  workerIdleMemoryLimit: '700MB',
  projects: [buildProject('ios', ['apps/mobile/src', 'e2e/acceptance']), buildProject('android', ['e2e/acceptance'])],
};
