import { withoutOwnerNames } from "../values/owner-names.js";
import { textOrNull } from "../values/text.js";

const NUMBERED_BLOCK =
  /^(?:주건축물)?제?0*(\d+(?:-\d+)?|[A-Z]\d*|[가나다라마바사아자차카타파하]|에이|비|씨|디)동?$/;
const SPELT_LETTERS: Partial<Record<string, string>> = {
  에이: "A",
  비: "B",
  씨: "C",
  디: "D",
};

function compact(text: string): string {
  return text.normalize("NFKC").replace(/\s/g, "").toUpperCase();
}

/** `제101동` and `0101` give `101`, `에이동` gives `A`, and `0` means none. Other names stay. */
export function readBlock(
  cell: string | undefined,
  withoutOwners = withoutOwnerNames,
): string | null {
  const labelIn = (text: string | null) =>
    text && NUMBERED_BLOCK.exec(compact(text))?.[1];
  const text = textOrNull(cell);
  const name = labelIn(text) ?? withoutOwners(text);
  const label = labelIn(name);
  if (!label) return name;
  return label === "0" ? null : (SPELT_LETTERS[label] ?? label);
}

/** `제0301호` and `3층301호` give `301`, and `비01호` gives `B01`. */
export function readHo(cell: string | undefined): string | null {
  const ho = compact(withoutOwnerNames(textOrNull(cell)) ?? "")
    .replace(/^제?(\d+)층제?(?=\1\d\d)|^제(?=[\dA-Z비지])|호$/g, "")
    .replace(/^비(?=-?\d)/, "B")
    .replace(/^0+(?!-)/, "");
  return ho || null;
}

/** Null also where a spreadsheet has turned a long key into a number and lost its digits. */
export function readRecordKey(cell: string | undefined): string | null {
  const key = textOrNull(cell);
  return key === null ||
    key === "0" ||
    /e\+/i.test(key) ||
    !/^[\w.-]+$/.test(key)
    ? null
    : key;
}

/** The address up to its building number. What follows in brackets can hold a building's name, and so an owner's. */
export function readRoadAddress(
  cell: string | undefined,
): { address: string; road: string } | null {
  const text = (cell ?? "").slice(0, 200).replace(/\s+/g, " ").trim();
  const [address, road] =
    /^[^(]*?([^\s(]+[로길리]) (?:지하 ?)?\d+(?:-\d+)?(?![\d가-힣])/.exec(
      text,
    ) ?? [];
  return address && road ? { address, road } : null;
}

/** Free text: `3`, `3층`, `B02`, `지하1`, `반지층`, or a room number such as `B103`. Negative below ground. */
export function readFloorLabel(cell: string | undefined): number | null {
  const [, basement, digits] =
    /^(?:(B|-(?=\d)|반?지하?|반)|지상|제)?(\d{0,3})[층F]?$/.exec(
      compact(cell ?? ""),
    ) ?? [];
  const number = Number(digits);
  const floor = number >= 100 ? Math.floor(number / 100) : number;
  return basement ? -(floor || 1) : floor || null;
}
