import { fireEvent, screen } from "@testing-library/react-native";
import { useMapSelection } from "../src/stores/mapSelection";
import { pass, press, receiveLink, renderApp } from "./renderApp";
import { createStandIn, fixtures } from "./standIn";

const { parcel, zone, meta } = fixtures;
const PARCEL_LINK = `app://parcel/${parcel.pnu}`;
const ZONE_LINK = `app://zone/${zone.id}`;
const GONE = "This item no longer exists";

let lastCameraRequest;
useMapSelection.subscribe(
  ({ cameraRequest }) =>
    (lastCameraRequest = cameraRequest ?? lastCameraRequest),
);
beforeEach(() => (lastCameraRequest = null));

const starts = {
  "from a cold start": (url, backend) => renderApp({ url, backend }),
  async "while running"(url, backend) {
    await renderApp({ url: "app://settings", backend });
    await receiveLink(url);
  },
};

describe.each(Object.entries(starts))("a link %s", (_name, open) => {
  test("opens a parcel's panel with the map centred on it", async () => {
    await open(`${PARCEL_LINK}/?from=chat`);
    expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
    expect(
      screen.getByRole("checkbox", { name: "Bookmark" }),
    ).toBeOnTheScreen();
    expect(useMapSelection.getState().pnu).toBe(parcel.pnu);
    expect(lastCameraRequest.center).toEqual([parcel.lng, parcel.lat]);
  });

  test("acceptance 9: app://zone/{id} opens Zone detail, and Back leads to the map centred on it", async () => {
    await open(ZONE_LINK);
    expect(screen.getByRole("heading", { name: zone.name })).toBeOnTheScreen();
    await press("Back");
    expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
    expect(lastCameraRequest).toEqual({ bbox: zone.bbox });
  });

  test.each([
    "app://zone/unknown",
    "app://parcel/1199010100109990000",
    "app://parcel/12",
    "app://zone/",
    "app://zone/%E0%A4%A",
    "app://zone/..%2Fmeta",
    "app://deals/x/null",
    'app://deals/x/{"from":-1e9}',
    "app://nothing",
  ])("says that %s no longer exists", async (url) => {
    await open(url);
    expect(screen.getByText(GONE)).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Saved" })).toBeOnTheScreen();
    expect(useMapSelection.getState().pnu).toBeNull();
  });

  test("offers a retry when the server is out of reach", async () => {
    const backend = createStandIn();
    backend.fail();
    await open(PARCEL_LINK, backend);
    expect(screen.queryByText(GONE)).toBeNull();
    backend.recover();
    await press("Retry");
    expect(useMapSelection.getState().pnu).toBe(parcel.pnu);
  });
});

test("a link with an earlier PNU opens today's parcel", async () => {
  await renderApp({
    url: "app://parcel/4299010100100120003",
    backend: createStandIn({ parcel }),
  });
  expect(useMapSelection.getState().pnu).toBe(parcel.pnu);
});

describe("Share", () => {
  test.each([
    [null, PARCEL_LINK],
    [
      "https://piljido.test/",
      `https://piljido.test/s/parcel/${parcel.pnu}?lang=en`,
    ],
  ])("with the public address %s sends %s", async (publicUrl, url) => {
    const { share } = await renderApp({
      url: PARCEL_LINK,
      backend: createStandIn({ meta: { ...meta, publicUrl } }),
    });
    await press("Share");
    expect(share).toHaveBeenCalledWith({ title: parcel.lotLabel, url });
  });

  test("shows a failure", async () => {
    await renderApp({
      url: PARCEL_LINK,
      share: () => Promise.reject(new Error("No share sheet")),
    });
    fireEvent.press(screen.getByRole("button", { name: "Share" }));
    await pass();
    expect(screen.getByText(/Could not share/)).toBeOnTheScreen();
  });
});

test("a deal list's address opens that list", async () => {
  const query = { pnu: parcel.pnu, from: 2020 };
  const { backend } = await renderApp({
    url: `app://deals/Lot/${JSON.stringify(query)}`,
  });
  expect(backend.callsTo("deals")).toEqual([query]);
});
