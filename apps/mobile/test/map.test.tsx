import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { feature, featureCollection, point } from "@turf/helpers";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { BackHandler, Platform, ScrollView } from "react-native";
import { pass, press, renderApp } from "./renderApp";
import { createStandIn, fixtures } from "./standIn";

jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({
    coords: { longitude: 129.07, latitude: 35.18 },
  }),
}));

const HERE = [126.978, 37.5665];

const marker = (pnu, zoneId) =>
  point(zoneId ? HERE : [126.979, 37.566], {
    pnu,
    zoneId,
    propertyType: "villa",
    dealType: "sale",
    contractDate: "2026-01-05",
    confirmedAt: "2026-01-05",
    priceWon: 400_000_000,
    count: 1,
    canceled: false,
  });

const map = () => screen.getByTestId("map").props;
const pricedLots = () =>
  map().scene.sources.prices.features.map(({ properties }) => properties.pnu);

async function look(zoom, [lng, lat] = HERE) {
  const reach = 2 ** -zoom;
  act(() =>
    map().onViewChange({
      center: [lng, lat],
      zoom,
      bbox: [lng - reach, lat - reach, lng + reach, lat + reach],
    }),
  );
  await pass(200);
}

async function openMap(
  backend = createStandIn({
    markers: featureCollection([
      marker("inside", "z1"),
      marker("outside", null),
    ]),
  }),
) {
  const app = await renderApp({ backend });
  fireEvent(screen.getByTestId("map-screen"), "layout", {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });
  await look(16);
  return app;
}

test("markers are asked for only from zoom 15", async () => {
  const { backend } = await renderApp();
  await look(14.9);
  expect(screen.getByText("Zoom in to see transactions")).toBeVisible();
  expect(backend.callsTo("markers")).toEqual([]);
  await look(15);
  expect(screen.queryByText("Zoom in to see transactions")).toBeNull();
  expect(backend.callsTo("markers")).toHaveLength(1);
});

test("a pan within a cell asks for nothing and changes no source", async () => {
  const { backend } = await openMap();
  const before = map().scene;
  await look(16.2, [126.9781, 37.5665]);
  expect(backend.callsTo("markers")).toHaveLength(1);
  expect(map().scene.layers).toBe(before.layers);
  for (const { source } of before.layers) {
    expect(before.sources[source].type).toBe("FeatureCollection");
    expect(map().scene.sources[source]).toBe(before.sources[source]);
  }
});

test("the chips govern markers and zones", async () => {
  const { backend } = await openMap();
  await press("Sale");
  await press("Jeonse", "radio");
  await press("Type");
  await press("Villa", "checkbox");
  await press("Apt", "checkbox");
  await press("Apt +1");
  await press("Moa Town", "checkbox");
  await press("Redevelopment Mode", "switch");
  expect(backend.callsTo("markers").at(-1)).toMatchObject({
    dealTypes: ["jeonse"],
    types: ["apartment", "villa"],
    zoneOnly: true,
  });
  expect(backend.callsTo("zoneLayer").at(-1).projectTypes).toEqual(["moaTown"]);
  expect(
    screen.getByRole("button", { name: "Filters, 3 active" }),
  ).toBeVisible();
});

test("Redevelopment Mode works offline on cells that were cached without it", async () => {
  const { backend, unmount } = await openMap();
  await pass(2000);
  unmount();
  backend.fail();
  await openMap(backend);
  expect(pricedLots()).toEqual(["inside", "outside"]);
  await press("Redevelopment Mode", "switch");
  expect(pricedLots()).toEqual(["inside"]);
  expect(screen.getByText("Offline")).toBeVisible();
});

test.each([
  ["on request", () => press(/Retry/)],
  ["by themselves", () => pass(6000)],
])("failed cells are said, and retried %s", async (_, retry) => {
  const backend = createStandIn({
    markers: featureCollection([marker("late", null)]),
  });
  backend.fail("unreachable", "markers");
  await openMap(backend);
  expect(screen.getByText("Part of the map did not load")).toBeVisible();
  backend.recover();
  await retry();
  expect(pricedLots()).toEqual(["late"]);
  expect(screen.queryByText("Part of the map did not load")).toBeNull();
});

test("a view without parcels offers the busiest place", async () => {
  await openMap(
    createStandIn({ meta: { ...fixtures.meta, busiestPlace: [127.5, 36.5] } }),
  );
  await press(/Go to deals/);
  expect(map().move.center).toEqual([
    expect.closeTo(127.5),
    expect.closeTo(36.5),
  ]);
});

test("a theme with nothing to show says so", async () => {
  await openMap(
    createStandIn({
      parcelLayer: featureCollection([
        feature(fixtures.parcel.geometry, { pnu: fixtures.parcel.pnu }),
      ]),
    }),
  );
  expect(screen.queryByText(/these themes/)).toBeNull();
  await press("Layers");
  await press("Medical", "checkbox");
  await pass(200);
  expect(screen.getByText(/these themes/)).toBeVisible();
});

test("an empty first view gives way to the part of the capital that has deals", async () => {
  const meta = { ...fixtures.meta, busiestPlace: [127.03, 37.51] };
  await openMap(createStandIn({ meta }));
  expect(map().move).toMatchObject({ center: meta.busiestPlace, zoom: 16 });
});

test("an empty view that the user chose stays", async () => {
  const meta = { ...fixtures.meta, busiestPlace: [127.03, 37.51] };
  await renderApp({ backend: createStandIn({ meta }) });
  await look(16, [126.98, 37.57]);
  expect(screen.getByText("No parcel data here yet")).toBeVisible();
  expect(map().move).toBeNull();
});

test("the map opens on the capital, and later where it was left", async () => {
  const { unmount } = await openMap();
  expect(map().initialCamera).toEqual({ center: HERE, zoom: 16 });
  await look(13, [129, 35]);
  await pass(2000);
  unmount();
  await renderApp();
  expect(map().initialCamera).toEqual({ center: [129, 35], zoom: 13 });
});

test("the locate button explains a refusal, and otherwise goes to the user", async () => {
  await openMap();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
  });
  await press("My location");
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();
  expect(map().move).toBeNull();

  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  await press("My location");
  expect(map().move.center).toEqual([
    expect.closeTo(129.07),
    expect.closeTo(35.18),
  ]);
});

test("the legend and the measuring card are no taller than their content", async () => {
  const scrollerOf = (name) =>
    within(screen.getAllByLabelText(name).at(-1)).UNSAFE_getByType(ScrollView);
  await openMap();
  expect(scrollerOf("Legend").props.style.flexGrow).toBe(0);
  await press("Measure");
  expect(scrollerOf("Measure").props.style.flexGrow).toBe(0);
});

test("Android's Back closes a panel or tool before it leaves the app", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const back = () =>
    act(async () =>
      listen.mock.calls.toReversed().some(([, handle]) => handle()),
    );
  await openMap();

  act(() =>
    map().onTap({ lngLat: HERE, hits: [{ pnu: fixtures.parcel.pnu }] }),
  );
  await pass();
  expect(map().scene.sources.selection.features).toHaveLength(1);
  expect(await back()).toBe(true);
  expect(map().scene.sources.selection.features).toEqual([]);

  await press("Measure");
  expect(await back()).toBe(true);
  expect(screen.queryByText("Distance")).toBeNull();
  expect(await back()).toBe(false);
});
