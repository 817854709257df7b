import fc from "fast-check";
import { expect, test } from "vitest";
import { featureCollection } from "./geojson.js";

test("a collection holds its features whatever their number and script", () => {
  const feature = fc.record({ name: fc.string({ unit: "grapheme" }) });
  fc.assert(
    fc.property(fc.array(feature), (features) => {
      const bytes = featureCollection(features.map((f) => JSON.stringify(f)));
      expect(JSON.parse(bytes.toString())).toEqual({
        type: "FeatureCollection",
        features,
      });
    }),
    { seed: 1, examples: [[[]]] },
  );
});
