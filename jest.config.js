// Packages that ship modern or JSX source, which Jest has to compile.
const COMPILED_PACKAGES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-native',
  'react-redux',
  'sonner-native',
  'standard-navigation',
  'uuid',
];

function project(platform, folder) {
  return {
    id: `chicory-${platform}`,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/__tests__'],
    testMatch: [`<rootDir>/${folder}/**/*.test.{js,jsx}`],
    resolver: 'react-native-worklets/jest/resolver',
    // Its CommonJS build does not load under Jest.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: {
      '\\.[jt]sx?$': [
        '<rootDir>/__tests__/support/transformer.js',
        { platform },
      ],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${COMPILED_PACKAGES.join('|')})`,
    ],
    setupFiles: ['<rootDir>/__tests__/support/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  };
}

module.exports = {
  // Each file loads the whole app, and a worker never gives that memory back.
  workerIdleMemoryLimit: '1GB',
  projects: [
    project('ios', '__tests__'),
    project('android', '__tests__/acceptance'),
  ],
};
