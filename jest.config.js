const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@?expo.*',
  '@react-navigation',
  'standard-navigation',
  '@iconify-icons',
  'lottie-react-native',
  'react-error-boundary',
  'stemmer',
  'svg-pathdata',
  'd3-.*',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // The default is one worker on two cores.
  maxWorkers: Math.max(availableParallelism() - 1, 2),
  // A worker's heap grows with each test file, and a large one is slow to exit.
  workerIdleMemoryLimit: '1GB',
};
