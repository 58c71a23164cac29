/** Packages that are published as JSX, TypeScript, Flow or ES modules. */
const UNBUILT =
  '@?react-native|@?expo|@react-navigation|victory-native|supercluster|kdbush|cheap-ruler';

function project(platform, testMatch) {
  const babel = {
    configFile: false,
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/..`,
    roots: ['<rootDir>/test/frontend'],
    testMatch,
    setupFiles: ['<rootDir>/test/frontend/phone/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/frontend/$1',
      // The same code, already built, which spares Babel hundreds of files.
      '^(victory-\\w+)/es$': '$1',
    },
    transform: { '\\.[jt]sx?$': ['babel-jest', babel] },
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT})`],
  };
}

// A file named NAME.android.test.ts runs as Android alone. The others run as both.
export default {
  testTimeout: 180_000,
  maxWorkers: 2,
  testSequencer: './frontend/routes-first.cjs',
  projects: [
    project('android', ['**/*.test.ts']),
    project('ios', ['**/*.test.ts', '!**/*.android.test.ts']),
  ],
};
