module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '\\.css$': '<rootDir>/test/noStyles.js',
    '^expo-contacts$': '<rootDir>/test/fakeExpoContacts.js',
    // As on a phone, this comes from source, where its gestures compile to worklets.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@?expo|nativewind|p-limit|yocto-queue))',
  ],
  // The first screen test compiles React Native.
  testTimeout: 60_000,
};
