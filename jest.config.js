const onNode = {
  testEnvironment: 'node',
  transform: { '\\.[mc]?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [
    'node_modules/(?!(kdbush|geokdbush|supercluster|tinyqueue|flatqueue|uuid|any-ascii|@rapideditor|jose|@noble)/)',
  ],
};

// The app's own code goes through Babel, as it does for a phone, and so does the sheet library,
// for its worklets. SWC compiles the other libraries in a fraction of the time.
const library = (extensions) =>
  `/node_modules/(?!react-native-actions-sheet/).*\\.(${extensions})$`;
const swc = (parser) => [
  '@swc/jest',
  {
    inputSourceMap: false,
    jsc: {
      target: 'es2022',
      parser,
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
  },
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: 'logic',
      roots: ['<rootDir>/domain', '<rootDir>/scripts', '<rootDir>/content'],
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.server\\.test\\.ts$'],
      setupFilesAfterEnv: ['<rootDir>/jest/setupLogic.js'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src'],
      testMatch: ['**/__tests__/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['\\.server\\.test\\.ts$'],
      transform: {
        [library('js|mjs')]: swc({
          syntax: 'flow',
          jsx: true,
          enums: true,
          components: true,
          patternMatching: true,
        }),
        [library('ts|tsx')]: swc({ syntax: 'typescript', tsx: true }),
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      transformIgnorePatterns: [
        'node_modules/(?!((@?react-native|expo|@expo|@react-navigation|@shopify|@notifee|@noble|@?firebase)[^/]*|kdbush|geokdbush|supercluster|tinyqueue|flatqueue|uuid|any-ascii)/)',
      ],
      setupFilesAfterEnv: ['<rootDir>/jest/setupApp.js'],
    },
    {
      // Needs the emulators: `npm run test:server` starts them.
      ...onNode,
      displayName: 'server',
      roots: ['<rootDir>/functions', '<rootDir>/scripts', '<rootDir>/src'],
      testMatch: ['<rootDir>/functions/**/*.test.ts', '**/*.server.test.ts'],
      setupFiles: ['<rootDir>/functions/test/ownProject.js', '<rootDir>/jest/seedPropertyTests.js'],
    },
  ],
};
