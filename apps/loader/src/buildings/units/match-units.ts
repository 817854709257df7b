import type { PropertyType } from "@piljido/domain";
import { addTo, onlyOne } from "../../collections.js";

/** A row of `unit_source`, with its areas summed and its prices. */
export interface UnitRecord {
  pnu: string;
  source: "register" | "prices" | "shares";
  property_type: PropertyType | null;
  register_key: string | null;
  complex_name: string | null;
  block: string | null;
  ho: string;
  floor: number | null;
  area_m2: number | null;
  share_top: number | null;
  share_bottom: number | null;
  edition: string;
  prices: { year: number; won: number }[] | null;
}

/** The records of one real unit, the most trusted first. */
export type Unit = [UnitRecord, ...UnitRecord[]];

const BY_TRUST: UnitRecord["source"][] = ["register", "prices", "shares"];
const AREA_TOLERANCE_M2 = 0.05;

export function known<Field extends keyof UnitRecord>(
  unit: Unit,
  field: Field,
): UnitRecord[Field] | null {
  return unit.find((record) => record[field] !== null)?.[field] ?? null;
}

function couldBe(record: UnitRecord, unit: Unit): boolean {
  const agrees = (field: "block" | "floor") =>
    record[field] === null ||
    (known(unit, field) ?? record[field]) === record[field];
  const listedTogether = unit.some(
    ({ source, edition }) =>
      source === record.source && edition === record.edition,
  );
  return (
    agrees("block") &&
    agrees("floor") &&
    (record.source === "shares" || !listedTogether)
  );
}

/** Narrows the units of one number by each fact in turn, while some are left. */
function bestFits(record: UnitRecord, namesakes: Unit[]): Unit[] {
  const tests: ((unit: Unit) => boolean)[] = [
    (unit) => known(unit, "block") === record.block,
    (unit) =>
      Math.abs((known(unit, "area_m2") ?? NaN) - (record.area_m2 ?? NaN)) <=
      AREA_TOLERANCE_M2,
    (unit) =>
      unit.some(({ complex_name }) => complex_name === record.complex_name),
  ];
  return tests.reduce(
    (left, test) => (left.some(test) ? left.filter(test) : left),
    namesakes.filter((unit) => couldBe(record, unit)),
  );
}

/** The register gives a unit a new key only when it rewrites it whole. */
function isRewriteOf(record: UnitRecord, [first]: Unit): boolean {
  return (["complex_name", "floor"] as const).every(
    (field) => record[field] === first[field],
  );
}

/** Sorts one lot's records, given newest first, into real units. A record that fits several joins none. */
export function matchUnits(records: UnitRecord[]): Unit[] {
  const byHo = new Map<string, Unit[]>();
  const byDoor = new Map<string, Unit[]>();
  const byRegisterKey = new Map<string | null, Unit[]>();
  for (const source of BY_TRUST) {
    // Land shares spell blocks their own way, so one that fits no listed unit would only double it.
    const mayAdd = source !== "shares" || byHo.size === 0;
    const isFirstList = mayAdd && source !== "prices";
    for (const record of records.filter((own) => own.source === source)) {
      const door = `${record.block ?? ""} ${record.ho}`;
      const namesakes = isFirstList
        ? byDoor.get(door)?.filter((unit) => isRewriteOf(record, unit))
        : record.block === null
          ? byHo.get(record.ho)
          : (byDoor.get(door) ?? byDoor.get(` ${record.ho}`));
      const fits =
        byRegisterKey.get(record.register_key) ??
        bestFits(record, namesakes ?? []);
      onlyOne(fits)?.push(record);
      if (fits.length > 0 || !mayAdd) continue;
      const unit: Unit = [record];
      addTo(byHo, record.ho, unit);
      addTo(byDoor, door, unit);
      if (source === "register")
        addTo(byRegisterKey, record.register_key, unit);
    }
  }
  return [...byHo.values()].flat();
}
