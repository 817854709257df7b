import { createCellLoader, SPARE_CELLS } from "./cellLoader";

beforeEach(() => jest.useFakeTimers());

function setUp(answer = async (x) => [x]) {
  const loader = createCellLoader();
  const asked = [];
  const request = (x) => ({
    key: String(x),
    cell: { z: 16, x, y: 0 },
    async load() {
      asked.push(x);
      return {
        data: { features: await answer(x) },
        fetchedAt: Date.now(),
        fromCache: false,
      };
    },
  });
  async function view(...columns) {
    loader.want(columns.map(request));
    await jest.advanceTimersByTimeAsync(100);
  }
  const drawn = () => loader.store.getState().loaded.map(({ cell }) => cell.x);
  return { loader, asked, view, drawn };
}

const range = (length) => Array.from({ length }, (_, index) => index);
const slowly = (x) => new Promise((resolve) => setTimeout(resolve, 1000, [x]));

test("a pan fetches only new cells, and a pan back none", async () => {
  const { asked, view, drawn } = setUp();
  await view(1, 2);
  await view(2, 3);
  await view(1, 2);
  expect(asked).toEqual([1, 2, 3]);
  expect(drawn()).toEqual([2, 1]);
});

test("memory holds the view and a fixed number of spare cells", async () => {
  const { asked, view } = setUp();
  for (const x of range(SPARE_CELLS + 2)) await view(x);
  asked.length = 0;
  await view(0, 1);
  expect(asked).toEqual([0]);
});

test("cells that leave the view are not fetched, nor drawn if they come late", async () => {
  const { asked, view, drawn } = setUp(slowly);
  await view(...range(30));
  await view(29, 99);
  await jest.advanceTimersByTimeAsync(5000);
  expect(asked).toEqual([...range(8), 29, 99]);
  expect(drawn()).toEqual([29, 99]);
});

test("a failed cell is reported, and it alone is fetched again", async () => {
  let isDown = true;
  const { loader, asked, view, drawn } = setUp((x) =>
    isDown && x === 2 ? Promise.reject(new Error("Down")) : [x],
  );
  await view(1, 2);
  expect(loader.store.getState()).toMatchObject({
    hasFailed: true,
    isLoading: false,
  });
  isDown = false;
  loader.refresh();
  await view(1, 2);
  expect(asked).toEqual([1, 2, 2]);
  expect(drawn()).toEqual([1, 2]);
  expect(loader.store.getState().hasFailed).toBe(false);
});

test.each([
  [1, [1]],
  [8, []],
])(
  "a cell from %i days ago is fetched again, and meanwhile %j is drawn",
  async (days, meanwhile) => {
    const { asked, view, drawn } = setUp(slowly);
    await view(1);
    await jest.advanceTimersByTimeAsync(1000);
    await view();
    jest.setSystemTime(Date.now() + days * 86_400_000);
    await view(1);
    expect(asked).toEqual([1, 1]);
    expect(drawn()).toEqual(meanwhile);
  },
);

test("dense cells that arrive together are drawn over several tasks", async () => {
  const { loader, view } = setUp(async () => range(1000));
  const sizes = new Set();
  loader.store.subscribe(({ loaded }) => sizes.add(loaded.length));
  await view(1, 2, 3);
  expect([...sizes]).toEqual([0, 1, 2, 3]);
});

test("a batch takes no cell that would overfill it, unless that cell is its first", async () => {
  const sizes = [500, 500, 200, 2000];
  const { loader, view, drawn } = setUp(async (x) => range(sizes[x]));
  const batches = new Set();
  loader.store.subscribe(() => batches.add(drawn().join()));
  await view(0, 1, 2, 3);
  expect([...batches]).toEqual(["", "0,2", "0,2,1", "0,2,1,3"]);
});
