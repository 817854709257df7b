const preset = require("jest-expo/jest-preset");

module.exports = {
  preset: "jest-expo",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["@rnmapbox/maps/setup-jest", "./test/setup.js"],
  // Lucide's icons are .mjs files.
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@rnmapbox|@shopify/flash-list|lucide-react-native|standard-navigation|pretendard))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  testTimeout: 60_000,
};
