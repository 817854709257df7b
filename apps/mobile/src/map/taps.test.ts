import { tapTarget } from "./taps";

const lot = { pnu: "under" };
const bubble = { tap: "price", pnu: "priced" };
const badge = { tap: "badge", id: "badged" };
const wide = { tap: "zone", id: "wide", areaM2: 90_000 };
const small = { tap: "zone", id: "small", areaM2: 4_000 };
const rentPin = { tap: "place", pnu: null };

test.each([
  [
    "a bubble over another lot",
    [lot, bubble],
    16,
    { kind: "parcel", pnu: "priced" },
  ],
  [
    "a badge over a lot",
    [lot, wide, badge],
    16,
    { kind: "zone", id: "badged" },
  ],
  ["a lot in a zone", [wide, lot], 16, { kind: "parcel", pnu: "under" }],
  [
    "nested zones from afar",
    [wide, small, lot],
    14,
    { kind: "zone", id: "small" },
  ],
  ["a zone without parcels", [wide], 17, { kind: "zone", id: "wide" }],
  [
    "a pin without a lot of its own",
    [rentPin, lot],
    16,
    { kind: "parcel", pnu: "under" },
  ],
  ["bare ground", [null], 16, { kind: "nothing" }],
])("a tap on %s", (_, hits, zoom, target) => {
  expect(tapTarget({ lngLat: [127, 37], hits }, zoom)).toEqual(target);
});
