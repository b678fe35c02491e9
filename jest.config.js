module.exports = {
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    testTimeout: 60000,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
        'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|lucide-react-native|uuid)/)',
    ],
};
