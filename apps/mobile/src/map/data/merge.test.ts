import fc from "fast-check";
import { shardParcels } from "./merge";

const cellOf = (x, y, pnus) => ({
  cell: { z: 16, x, y },
  data: { features: pnus.map((pnu) => ({ properties: { pnu } })) },
});

test("each parcel is drawn once, however many cells hold it", () => {
  const cell = fc.tuple(
    fc.nat(9),
    fc.nat(9),
    fc.uniqueArray(fc.nat(20).map(String)),
  );
  fc.assert(
    fc.property(fc.array(cell), (cells) => {
      const sources = shardParcels(
        cells.map((each) => cellOf(...each)),
        {},
      );
      const drawn = Object.values(sources).flatMap(({ features }) =>
        features.map(({ properties }) => properties.pnu),
      );
      expect(drawn.sort()).toEqual(
        [...new Set(cells.flatMap(([, , pnus]) => pnus))].sort(),
      );
    }),
    { seed: 1 },
  );
});

test("a new cell changes one source", () => {
  const view = [cellOf(0, 0, ["a", "b"]), cellOf(1, 0, ["b", "c"])];
  const before = shardParcels(view, {});
  const after = shardParcels([...view, cellOf(2, 0, ["c", "d"])], before);
  expect(Object.keys(after).filter((id) => after[id] !== before[id])).toEqual([
    "parcels-2",
  ]);
});
