const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const { ALL_ZONES, writeRecentZones } = require("./recentZones.mjs");

const recentZones = { type: "sourceFile", filePath: writeRecentZones() };

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ["../domain", "../node_modules"].map((folder) => path.join(__dirname, folder)),
  resolver: {
    resolveRequest: (context, name, platform) =>
      name === ALL_ZONES ? recentZones : context.resolveRequest(context, name, platform),
  },
});
