const TIME_ZONES = ['America/New_York', 'Europe/Belgrade', 'Pacific/Auckland'];
const SCREEN_TIME_ZONE = 'Europe/Belgrade';

// Packages that ship untranspiled JSX or ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@rn-primitives',
  'nativewind',
  'lucide-react-native',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

// Workers inherit this. The logic projects override it in their environment.
process.env.TZ = SCREEN_TIME_ZONE;

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
};

const logicProjects = TIME_ZONES.map((timeZone) => ({
  ...sharedOptions,
  displayName: timeZone,
  testEnvironment: '<rootDir>/test/support/time-zone-environment.js',
  testEnvironmentOptions: { timeZone },
  testMatch: ['<rootDir>/test/{stores,lib/{actions,db,domain,i18n}}/**/*.test.ts'],
}));

const platformProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-native.ts'],
  testMatch: ['<rootDir>/test/{app,lib/device}/**/*.test.{ts,tsx}'],
}));

module.exports = {
  // The first render of a test file loads every route.
  testTimeout: 120_000,
  projects: [...logicProjects, ...platformProjects],
};
