module.exports = {
  dependencies: {
    // Its android/ folder is an example app, not a library.
    "@react-native-community/push-notification-ios": { platforms: { android: null } },
  },
};
