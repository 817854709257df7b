jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("expo-crypto", () => ({
  randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));

// The real sheet cannot run in jest, and its own mock lacks these two keys.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  useBottomSheetScrollableCreator: () => undefined,
}));

// FlashList's own jest set-up leaves FlashList undefined, so only its measuring is replaced.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: measured(844),
    measureFirstChildLayout: measured(844),
    measureItemLayout: measured(60),
  };
});

const { Dimensions, NativeModules } = require("react-native");
NativeModules.RNMBXModule.EventTypes.MapLoadingError = "MapLoadingError";

const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

beforeEach(async () => {
  await require("../src/offline/cache").clearCache();
  await require("@react-native-async-storage/async-storage").clear();
});
