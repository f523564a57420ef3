const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  '@reduxjs',
  'react-redux',
];

const project = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/*.test.js?(x)`),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  // What is the same on both platforms runs under one.
  projects: [project('ios', ['logic', 'screens']), project('android', ['screens'])],
};
