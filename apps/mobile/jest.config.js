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

function buildProject(displayName, platform, testDirectory) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    configFile: require.resolve('./babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    displayName,
    rootDir: path.join(__dirname, '../..'),
    roots: [`<rootDir>/${testDirectory}`],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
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
  // Each file loads its own copy of the app and of Skia, so a worker is restarted before it grows too large.
  workerIdleMemoryLimit: '1GB',
  projects: [
    buildProject('phone', 'ios', 'apps/mobile/src'),
    buildProject('acceptance-ios', 'ios', 'e2e/acceptance'),
    buildProject('acceptance-android', 'android', 'e2e/acceptance'),
  ],
};
