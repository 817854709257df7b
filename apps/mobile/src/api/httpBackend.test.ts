import { createHttpBackend } from "./httpBackend";
import { pathOf } from "./routes";
import { createBackendStreetImages } from "./streetImages";

const backend = createHttpBackend("https://api.test/");

function answer(status, body) {
  globalThis.fetch = jest.fn(async () => ({
    ok: status === 200,
    status,
    json: async () => JSON.parse(body),
  }));
}

test.each([
  [
    "markers",
    {
      zoom: 16,
      bbox: [127, 37.5, 127.1, 37.6],
      types: ["land", "villa"],
      zoneOnly: true,
    },
    "/markers?bbox=127,37.5,127.1,37.6&types=land,villa&zoneOnly=true&zoom=16",
  ],
  [
    "areaAges",
    {
      polygon: [
        [1, 2],
        [3, 4],
      ],
    },
    "/layers/age?polygon=1,2%3B3,4",
  ],
  [
    "zoneEstimates",
    { id: "a/b?$&", pnu: "1" },
    "/zones/a%2Fb%3F%24%26/estimates?pnu=1",
  ],
  [
    "deals",
    { dong: "1", onMap: false, types: [], areaMin: 0 },
    "/deals?areaMin=0&dong=1&onMap=false",
  ],
  ["search", { q: "산 1&2" }, "/search?q=%EC%82%B0%201%262"],
])("writes the path of %s", (route, params, path) => {
  expect(pathOf(route, params)).toBe(path);
});

test.each([
  [404, "notFound"],
  [400, "refused"],
  [429, "unreachable"],
  [500, "unreachable"],
  [503, "unreachable"],
])("status %i is %s", async (status, kind) => {
  answer(status, "{}");
  await expect(backend.get("meta", {})).rejects.toMatchObject({ kind });
});

test.each([200, 403, 404])(
  "a Wi-Fi sign-in page under status %i is unreachable",
  async (status) => {
    answer(status, "<html>Sign in</html>");
    await expect(backend.get("meta", {})).rejects.toMatchObject({
      kind: "unreachable",
    });
  },
);

test("a body that stalls times out after ten seconds", async () => {
  jest.useFakeTimers();
  globalThis.fetch = async (_url, { signal }) => ({
    ok: true,
    json: () =>
      new Promise((_resolve, reject) =>
        signal.addEventListener("abort", reject),
      ),
  });
  const onFailure = jest.fn();
  backend.get("meta", {}).catch(onFailure);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure.mock.lastCall[0].kind).toBe("unreachable");
});

test("street images get a full address, or null", async () => {
  const images = createBackendStreetImages(backend);
  answer(200, '{"image":{"url":"/street-images/7"}}');
  expect(await images.imageAt({ lat: 37.5, lng: 127 })).toEqual({
    url: "https://api.test/street-images/7",
  });
  answer(200, '{"image":null}');
  expect(await images.imageAt({ lat: 37.5, lng: 127 })).toBeNull();
});
