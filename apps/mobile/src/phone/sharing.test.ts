import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { saveFile, share } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache/" },
  File: jest.fn((folder, name) => ({
    uri: folder + name,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

test("a link is shared in the message, which both systems pass on", async () => {
  const sheet = jest.spyOn(Share, "share").mockResolvedValue({});
  await share({ title: "가온1구역", url: "app://zone/1" });
  expect(sheet.mock.lastCall[0].message).toBe("가온1구역\napp://zone/1");
});

test.each([
  ["새내동 3-16 2027-01-09.csv", "새내동 3-16 2027-01-09.csv"],
  ["[신통] 가온1·2구역 (A/B) 50%.csv", "신통 가온1 2구역 (A B) 50 .csv"],
])("%s is shared under a name that both systems accept", async (name, safe) => {
  await saveFile(name, "");
  expect(shareAsync.mock.lastCall[0]).toBe(`file:///cache/${safe}`);
});

test("a file keeps the byte order mark that Excel needs", async () => {
  await saveFile("deals.csv", "\uFEFF평");
  const [bytes] = File.mock.results.at(-1).value.write.mock.lastCall;
  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xed, 0x8f, 0x89]);
});
