// Not in a hook: a test that relaunches the app loads the library afresh, with its 1 s default.
jest.mock("@testing-library/react-native/build/config", () => {
  const config = jest.requireActual("@testing-library/react-native/build/config");
  config.configure({
    asyncUtilTimeout: require("../../../server/test/support/waitLimit").WAIT_LIMIT_MS,
  });
  return config;
});

// Stand-ins for the native modules: each library's own where it ships one.
jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-share", () => ({ open: jest.fn(async () => ({ success: true })) }));

jest.mock("react-native-fs", () => ({
  CachesDirectoryPath: "/cache",
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(async () => {}),
  unlink: jest.fn(async () => {}),
}));

jest.mock("react-native-keychain", () => {
  const secrets = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
    setGenericPassword: jest.fn(async (username, password, { service } = {}) => {
      secrets.set(service, { username, password, service });
      return { service };
    }),
    getGenericPassword: jest.fn(async ({ service } = {}) => secrets.get(service) ?? false),
    resetGenericPassword: jest.fn(async ({ service } = {}) => secrets.delete(service)),
  };
});

jest.mock("@react-native-community/push-notification-ios", () => ({
  addEventListener: jest.fn(),
  removeEventListener: jest.fn(),
  requestPermissions: jest.fn(async () => ({ alert: true })),
  abandonPermissions: jest.fn(),
}));
