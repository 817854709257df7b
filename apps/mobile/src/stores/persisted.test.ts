import AsyncStorage from "@react-native-async-storage/async-storage";
import { pass } from "../../test/clock";
import { addPreset, restorePresets, usePresets } from "./presets";
import { updateSettings } from "./settings";

test("what failed to save is saved after the next write that works", async () => {
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error("database or disk is full"));
  addPreset("Early stage", { stages: ["designated"] });
  await pass();

  AsyncStorage.setItem.mockImplementation(setItem);
  updateSettings({ cadastral: true });
  await pass();
  await restorePresets();
  expect(usePresets.getState().items).toMatchObject([{ name: "Early stage" }]);
});
