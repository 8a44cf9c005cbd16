const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@expo',
  '@rn-primitives',
  'expo',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
];

const moduleNameMapper = { '\\.css$': '<rootDir>/test/emptyModule.js', '^@/(.*)$': '<rootDir>/$1' };

/** Modules without React Native run in plain Node, once on each side of UTC. */
const createLogicProject = (timeZone) => ({
  displayName: timeZone,
  testMatch: ['<rootDir>/{api,constants,db,lib,schemas,sync}/**/*.test.js'],
  testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
  moduleNameMapper,
});

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{adapters,components,context,hooks,plugins,test}/**/*.test.{js,jsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpReactNative.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60000,
  // Each screen test file loads the whole app, so a worker's heap grows until it is restarted.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createLogicProject('America/Los_Angeles'),
    createLogicProject('Pacific/Auckland'),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
