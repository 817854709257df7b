import {
  addVertex,
  closeShape,
  drawingFault,
  newDrawing,
  runningMeters,
  undo,
} from "./drawing";

const square = (size) => [
  [127, 37],
  [127, 37 + size],
  [127 + size, 37 + size],
  [127 + size, 37],
];

test("a line keeps a running total, and an area adds its closing edge", () => {
  const meters = (tool) =>
    runningMeters(newDrawing(tool, square(0.001))).map(Math.round);
  expect(meters("distance")).toEqual([0, 111, 200, 311]);
  expect(meters("area")).toEqual([0, 111, 200, 311, 400]);
});

test("undo reopens a closed shape before it takes corners away", () => {
  const open = newDrawing("ages", square(0.001));
  const closed = closeShape(open);
  expect(addVertex(closed, [128, 38])).toBe(closed);
  expect(undo(closed)).toEqual(open);
  expect(undo(open).vertices).toHaveLength(3);
});

test("only areas can be invalid, and only the age count has a size limit", () => {
  const [a, b, c, d] = square(0.001);
  const faults = (vertices) =>
    ["distance", "area", "ages"].map((tool) =>
      drawingFault(newDrawing(tool, vertices)),
    );
  expect(faults([a, b, c, d])).toEqual([null, null, null]);
  expect(faults([a, c, b, d])).toEqual([null, "invalid", "invalid"]);
  expect(faults(square(0.03))).toEqual([null, null, "tooLarge"]);
});

test("a drawing stops at 200 vertices", () => {
  const taps = Array.from({ length: 205 }, (_, index) => [
    127 + index / 1e4,
    37,
  ]);
  expect(taps.reduce(addVertex, newDrawing("distance")).vertices).toHaveLength(
    200,
  );
});
