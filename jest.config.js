const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Files named `*.test.ts` need no React Native and run once, in Node. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/{src,dev,scripts,plugins,test}/**/*.test.ts'],
  moduleNameMapper,
  setupFiles: ['<rootDir>/test/setupProperties.js'],
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
};

/** Files named `*.test.tsx` render the app and run on both phone presets. */
const phoneProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx'],
  moduleNameMapper,
  setupFiles: ['<rootDir>/test/setupNativeMocks.js'],
  transform: {
    '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@gorhom))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
}));

// Expectations on clock times and daylight saving are written for this zone.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  projects: [nodeProject, ...phoneProjects],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
