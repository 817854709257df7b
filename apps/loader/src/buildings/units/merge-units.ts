import type { PropertyType } from "@piljido/domain";
import { derivedId, groupBy, onlyOne } from "../collections.js";
import { landShareM2 } from "./land-share.js";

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
type Unit = [UnitRecord, ...UnitRecord[]];

const BY_TRUST: UnitRecord["source"][] = ["register", "prices", "shares"];
const AREA_TOLERANCE_M2 = 0.05;

function known<Field extends keyof UnitRecord>(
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

/** Narrows the units of one number by each fact in turn, for as long as any is left. */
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
  return (["complex_name", "block", "floor"] as const).every(
    (field) => record[field] === first[field],
  );
}

function matchUnits(records: UnitRecord[]): Unit[] {
  const byHo = new Map<string, Unit[]>();
  const byRegisterKey = new Map<string | null, Unit>();
  for (const source of BY_TRUST) {
    // Land shares spell blocks their own way, so one that fits no listed unit would only double it.
    const mayAdd = source !== "shares" || byHo.size === 0;
    for (const record of records.filter((own) => own.source === source)) {
      const namesakes = byHo.get(record.ho) ?? [];
      const keyed = byRegisterKey.get(record.register_key);
      const isOwnList =
        source === "register" || (source === "shares" && mayAdd);
      const fits = keyed
        ? [keyed]
        : bestFits(
            record,
            isOwnList
              ? namesakes.filter((unit) => isRewriteOf(record, unit))
              : namesakes,
          );
      onlyOne(fits)?.push(record);
      if (fits.length > 0 || !mayAdd) continue;
      const unit: Unit = [record];
      namesakes.push(unit);
      byHo.set(record.ho, namesakes);
      if (source === "register") byRegisterKey.set(record.register_key, unit);
    }
  }
  return [...byHo.values()].flat();
}

function landShareOf(unit: Unit, siteAreasM2: number[]): number | null {
  const shares = unit.flatMap(({ share_top, share_bottom, edition }) =>
    share_top && share_bottom
      ? [{ edition, m2: landShareM2(share_top, share_bottom, siteAreasM2) }]
      : [],
  );
  const newest = shares.filter(({ edition }) => edition === shares[0]?.edition);
  return onlyOne([...new Set(newest.map(({ m2 }) => m2))]) ?? null;
}

/** One lot's rows of `unit`. The records come newest first. */
export function mergeUnits(records: UnitRecord[], siteAreasM2: number[]) {
  const namesakes = groupBy(
    matchUnits(records),
    (unit) => `${known(unit, "block")} ${unit[0].ho}`,
  );
  return [...namesakes].flatMap(([label, units]) =>
    units.map((unit, place) => {
      const [{ pnu, ho }] = unit;
      const prices = new Map(
        unit
          .toReversed()
          .flatMap((record) =>
            (record.prices ?? []).map((price) => [price.year, price]),
          ),
      );
      return {
        id: derivedId(pnu, label, place),
        pnu,
        ho,
        property_type: known(unit, "property_type"),
        complex_name: known(unit, "complex_name"),
        block: known(unit, "block"),
        floor: known(unit, "floor"),
        area_m2: known(unit, "area_m2"),
        land_share_m2: landShareOf(unit, siteAreasM2),
        official_prices: [...prices.values()].sort((a, b) => a.year - b.year),
      };
    }),
  );
}
