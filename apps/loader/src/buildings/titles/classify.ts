import type { UseClass } from "@piljido/domain";

/** By the first two characters of the register's use code. Those with Z are from before 2006. */
const USE_GROUPS: [UseClass, string[]][] = [
  ["house", ["01"]],
  ["multiUnit", ["02"]],
  ["retail", ["03", "04", "07", "16", "Z3", "Z6"]],
  ["office", ["14"]],
  ["lodging", ["15"]],
  ["industrial", ["17", "18", "19", "20", "22", "25"]],
  [
    "civic",
    [
      "05",
      "06",
      "08",
      "09",
      "10",
      "11",
      "12",
      "13",
      "23",
      "24",
      "Z5",
      "Z8",
      "Z9",
    ],
  ],
];

export function useClassOf(useCode: string | undefined): UseClass | null {
  if (!useCode) return null;
  return (
    USE_GROUPS.find(([, groups]) =>
      groups.includes(useCode.slice(0, 2)),
    )?.[0] ?? "other"
  );
}

/** Structure codes 2x are concrete, 3x steel and 4x both. */
const CONCRETE_OR_STEEL = /^[234]/;

/** 서울특별시 도시 및 주거환경정비 조례, article 4. Null where the known facts do not decide it. */
export function oldAfterYears(
  useCode: string | undefined,
  structureCode: string | undefined,
): 20 | 30 | null {
  if (useClassOf(useCode) === "house") return 20;
  if (!structureCode) return null;
  if (!CONCRETE_OR_STEEL.test(structureCode)) return 20;
  return useCode ? 30 : null;
}
