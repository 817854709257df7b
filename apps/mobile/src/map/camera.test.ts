import fc from "fast-check";
import { cameraAround, cameraOn, isInSight } from "./camera";

const UNDER_SHEET = {
  width: 390,
  height: 780,
  top: 80,
  right: 0,
  bottom: 405,
  left: 0,
};
const BESIDE_PANEL = {
  width: 700,
  height: 800,
  top: 104,
  right: 0,
  bottom: 0,
  left: 420,
};

const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.tuple(degrees(124, 132), degrees(33, 39));
const frame = fc.constantFrom(UNDER_SHEET, BESIDE_PANEL);

test("a place that a panel would cover is brought into sight", () => {
  fc.assert(
    fc.property(place, frame, (center, frame) => {
      expect(isInSight(center, { center, zoom: 16 }, frame)).toBe(false);
      expect(isInSight(center, cameraOn(center, 16, frame), frame)).toBe(true);
    }),
    { seed: 1 },
  );
});

test("a box is fitted whole, and as close as it can be", () => {
  fc.assert(
    fc.property(
      place,
      degrees(0.002, 0.2),
      degrees(0.002, 0.2),
      frame,
      ([west, south], width, height, frame) => {
        const corners = [
          [west, south],
          [west + width, south + height],
        ];
        const camera = cameraAround(corners.flat(), 20, frame);
        const fits = (zoom) =>
          corners.every((corner) =>
            isInSight(corner, { ...camera, zoom }, frame),
          );
        expect([fits(camera.zoom), fits(camera.zoom + 0.1)]).toEqual([
          true,
          false,
        ]);
      },
    ),
    { seed: 1 },
  );
});

test("a box of one point stops at the closest zoom", () => {
  expect(cameraAround([127, 37, 127, 37], 17, UNDER_SHEET).zoom).toBe(17);
});
