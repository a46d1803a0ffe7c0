// Packages that are published only as ES modules, TypeScript or Flow.
const untranspiled = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@notifee",
  "@noble",
  "uuid",
  "standard-navigation",
];

module.exports = {
  preset: "@react-native/jest-preset",
  testMatch: ["<rootDir>/test/native/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native/setup.js"],
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join("|")})`],
  // The first screen of a run waits for Babel to compile React Native.
  testTimeout: 300_000,
};
