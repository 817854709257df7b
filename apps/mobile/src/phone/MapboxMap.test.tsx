import NetInfo from "@react-native-community/netinfo";
import { Images, MapView, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, Image, NativeModules, Platform } from "react-native";
import { pass, press, renderApp } from "../../test/renderApp";
import { fixtures } from "../../test/standIn";
import { useMapSelection } from "../stores/mapSelection";
import { updateSettings } from "../stores/settings";
import { mapboxToken } from "./config";
import { MapboxMap } from "./MapboxMap";

jest.mock("./config");
jest.mock("expo-file-system", () => ({
  Paths: { bundle: { uri: "file:///Piljido.app/" } },
  File: jest.fn((uri) => ({ base64Sync: () => btoa(uri) })),
}));

const {
  RNMBXModule: sdk,
  RNMBXMapViewModule: nativeMap,
  RNMBXCameraModule: nativeCamera,
} = NativeModules;

// Both native modules have this event, but the library's mock lacks it.
sdk.EventTypes.CameraChanged = "CameraChanged";

const map = () => screen.UNSAFE_getByType(MapView);
const fonts = () => [
  ...new Set(
    screen
      .UNSAFE_getAllByType(SymbolLayer)
      .map(({ props }) => props.style.textFont[0]),
  ),
];

async function openMap(token = "pk.test") {
  mapboxToken.mockReturnValue(token);
  const app = await renderApp({ MapView: MapboxMap });
  fireEvent(map().children[0], "layout", {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });
  await pass();
  return app;
}

async function send(event, payload) {
  act(() => map().props[event](payload));
  await pass(200);
}

const VIEW = {
  properties: {
    center: [127.001, 37.5005],
    zoom: 16,
    bounds: { sw: [127.0009, 37.5004], ne: [127.0011, 37.5006] },
  },
};

const serveImagesFrom = (uri) =>
  jest.spyOn(Image, "resolveAssetSource").mockReturnValue({ uri });

beforeEach(() => {
  jest.clearAllMocks();
  serveImagesFrom("assets_map_bubble");
});

test("the library accepts every layer of the whole scene", async () => {
  const complaints = [
    jest.spyOn(console, "error"),
    jest.spyOn(console, "warn"),
  ];
  await openMap();
  for (const activeLayer of ["landPrice", "age", "use", "slope"]) {
    act(() => updateSettings({ activeLayer, cadastral: true }));
    await pass();
  }
  const { scene } = screen.UNSAFE_getByType(MapboxMap).props;
  const drawn = map().findAll(
    ({ type }) => typeof type === "string" && /^RNMBX\w+Layer$/.test(type),
  );
  expect(drawn.map(({ props }) => props.id)).toEqual(
    scene.layers.map(({ id }) => id),
  );
  expect(
    screen.UNSAFE_getAllByType(ShapeSource).map(({ props }) => props.id),
  ).toEqual(Object.keys(scene.sources));
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});

test("unchanged sources are not sent again", async () => {
  await openMap();
  const sends = jest.spyOn(ShapeSource.prototype, "render");
  await press("Measure");
  expect(sends.mock.contexts.map(({ props }) => props.id)).toEqual([
    "drawing",
    "drawingLabels",
  ]);
});

test("without a token it sets a placeholder, then stops telemetry, and draws on the blank style", async () => {
  await openMap(null);
  expect(sdk.setAccessToken).toHaveBeenCalledWith(expect.stringMatching(/\S/));
  expect(sdk.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(sdk.setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
    sdk.setTelemetryEnabled.mock.invocationCallOrder[0],
  );
  expect(map().props.styleURL).toBeUndefined();
  expect(JSON.parse(map().props.styleJSON).glyphs).toBe(
    "file:///Piljido.app/{fontstack}-{range}.pbf",
  );
  expect(fonts()).toEqual(["Pretendard-Bold"]);
});

test.each([
  ["stays silent", () => pass(5000)],
  ["fails", () => send("onMapLoadingError")],
])(
  "a style that %s gives way to the blank one until the connection returns",
  async (_, fail) => {
    await openMap();
    await fail();
    await send("onDidFinishLoadingStyle");
    expect(map().props.styleURL).toBeUndefined();
    expect(fonts()).toEqual(["Pretendard-Bold"]);

    const [onConnection] = NetInfo.addEventListener.mock.lastCall;
    act(() =>
      [false, true].forEach((isConnected) => onConnection({ isConnected })),
    );
    expect(map().props.styleURL).toMatch(/light/);
  },
);

test("a style that was only slow is tried again when the app resumes", async () => {
  await openMap();
  await pass(5000);
  expect(map().props.styleURL).toBeUndefined();
  act(() => AppState.addEventListener.mock.lastCall[1]("active"));
  expect(map().props.styleURL).toMatch(/light/);
});

test("a style chosen over the blank one is the next to load, so no other can pass for it", async () => {
  await openMap();
  await pass(5000);
  const { render } = MapView.prototype;
  const asked = new Set();
  const renders = jest
    .spyOn(MapView.prototype, "render")
    .mockImplementation(function () {
      asked.add(this.props.styleURL);
      return render.call(this);
    });
  act(() => updateSettings({ mapStyle: "dark" }));
  await pass();
  renders.mockRestore();
  expect([...asked]).toEqual([expect.stringMatching(/dark/)]);
});

test("a loaded style outlives a failed tile", async () => {
  await openMap();
  await send("onDidFinishLoadingStyle");
  await send("onMapLoadingError");
  await pass(10_000);
  expect(map().props.styleURL).toMatch(/light/);
  expect(fonts()).toEqual(["DIN Pro Bold"]);
});

test("the camera's view loads its cell, and a button moves the camera", async () => {
  const { backend } = await openMap();
  await send("onCameraChanged", VIEW);
  const [
    {
      bbox: [west, south, east, north],
    },
  ] = backend.callsTo("markers");
  expect([
    west < 127.001,
    127.001 < east,
    south < 37.5005,
    37.5005 < north,
  ]).not.toContain(false);
  await press("Zoom in");
  expect(nativeCamera.updateCameraStop.mock.lastCall[1]).toMatchObject({
    zoom: 17,
  });
});

test("a view of the whole world, or without bounds, loads nothing", async () => {
  const { backend } = await openMap();
  await send("onCameraChanged", {
    properties: {
      center: [0, 0],
      zoom: 0,
      bounds: { sw: [-180, -85], ne: [180, 85] },
    },
  });
  await send("onMapIdle", { properties: { center: [127, 37.5], zoom: 16 } });
  expect(backend.callsTo("zoneLayer")).toEqual([]);
});

test("a press opens the parcel that is drawn under it", async () => {
  await openMap();
  nativeMap.queryRenderedFeaturesAtPoint.mockResolvedValue({
    data: { features: [{ properties: { pnu: fixtures.parcel.pnu } }] },
  });
  await send("onPress", {
    geometry: { coordinates: [127, 37.5] },
    properties: { screenPointX: 40, screenPointY: 300 },
  });
  expect(nativeMap.queryRenderedFeaturesAtPoint.mock.lastCall.slice(1)).toEqual(
    [[40, 300], [], expect.arrayContaining(["prices"])],
  );
  expect(useMapSelection.getState().pnu).toBe(fixtures.parcel.pnu);
});

test("tiles are cleared once in seven days", async () => {
  const clears = [];
  for (const days of [0, 6, 2]) {
    jest.setSystemTime(Date.now() + days * 86_400_000);
    (await openMap()).unmount();
    clears.push(sdk.clearData.mock.calls.length);
  }
  expect(clears).toEqual([1, 1, 2]);
});

test.each([
  ["ios", [3, 3, 35, 29]],
  ["android", [6, 6, 70, 58]],
])("a bubble's frame is given in the units of %s", async (system, content) => {
  const platform = jest.replaceProperty(Platform, "OS", system);
  await openMap();
  expect(
    screen.UNSAFE_getByType(Images).props.images["bubble-light-price"],
  ).toMatchObject({ scale: 2, content });
  platform.restore();
});

test("an image in an iOS release's bundle is handed over as data, which keeps its scale", async () => {
  const uri = "file:///Piljido.app/assets/map/station.png";
  serveImagesFrom(uri);
  await openMap();
  expect(screen.UNSAFE_getByType(Images).props.images.station).toEqual({
    url: `data:image/png;base64,${btoa(uri)}`,
    scale: 2,
  });
});
