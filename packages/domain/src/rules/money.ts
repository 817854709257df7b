const MAN = 10_000;
const EOK = 100_000_000;
const JO = 1_000_000_000_000;

export function groupDigits(value: number): string {
  const [whole = "", fraction] = String(value).split(".");
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ",");
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** An exact amount as the trade writes it: `12억 5,000만`. */
export function koreanAmount(won: number): string {
  const size = Math.round(Math.abs(won));
  const groups: [number, string][] = [
    [Math.floor(size / JO), "조"],
    [Math.floor((size % JO) / EOK), "억"],
    [Math.floor((size % EOK) / MAN), "만"],
    [size % MAN, "원"],
  ];
  const words = groups
    .filter(([count]) => count > 0)
    .map(([count, unit]) => groupDigits(count) + unit);
  return words.length === 0 ? "0원" : (won < 0 ? "-" : "") + words.join(" ");
}

/** An exact amount in English: `₩1,250,000,000`. */
export function englishAmount(won: number): string {
  return `${Math.round(won) < 0 ? "-" : ""}₩${groupDigits(Math.round(Math.abs(won)))}`;
}

type Scale = [size: number, unit: string];

function shorten(won: number, prefix: string, scales: Scale[]): string {
  const countOf = ([size]: Scale) => {
    const count = Math.abs(won) / size;
    return count >= 100 ? Math.round(count) : Number(count.toPrecision(3));
  };
  // The unit is chosen after rounding, so that 9,999.6만 becomes 1억 and not 10,000만.
  const scale = scales.reduceRight<Scale>(
    (smaller, larger) =>
      countOf(smaller) * smaller[0] >= larger[0] ? larger : smaller,
    [1, ""],
  );
  return `${won < 0 ? "-" : ""}${prefix}${groupDigits(countOf(scale))}${scale[1]}`;
}

/** An amount short enough for a marker: `12.5억`, `8,500만`. */
export function koreanShortAmount(won: number): string {
  return shorten(won, "", [
    [JO, "조"],
    [EOK, "억"],
    [MAN, "만"],
  ]);
}

/** An amount short enough for a marker: `₩1.25B`, `₩85M`. */
export function englishShortAmount(won: number): string {
  return shorten(won, "₩", [
    [1e12, "T"],
    [1e9, "B"],
    [1e6, "M"],
    [1e3, "K"],
  ]);
}
