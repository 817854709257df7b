import type { SourceCredit } from "@piljido/domain";
import { FileError } from "../errors.js";

export const MINISTRY_SOURCE: SourceCredit = {
  id: "deals",
  name: { ko: "부동산 실거래가", en: "Real property transaction reports" },
  publisher: {
    ko: "국토교통부",
    en: "Ministry of Land, Infrastructure and Transport",
  },
  url: "https://rt.molit.go.kr",
};

/** The ministry's services, by the names in their addresses. Its downloads divide deals the same way. */
export const DEAL_KINDS = [
  "AptTrade",
  "AptRent",
  "RHTrade",
  "RHRent",
  "SHTrade",
  "SHRent",
  "OffiTrade",
  "OffiRent",
  "LandTrade",
  "NrgTrade",
  "InduTrade",
] as const;
export type DealKind = (typeof DEAL_KINDS)[number];

export type Family = "Apt" | "RH" | "SH" | "Offi" | "Land" | "Nrg" | "Indu";

export function kindOf(family: Family, isLease: boolean): DealKind {
  const kind = DEAL_KINDS.find(
    (name) => name === family + (isLease ? "Rent" : "Trade"),
  );
  if (!kind)
    throw new FileError(
      "it lists leases of a property type for which the ministry publishes none",
    );
  return kind;
}

export function presaleRights(): FileError {
  return new FileError(
    "it lists presale rights (분양권·입주권), which are no deals in standing property",
  );
}

const COMMERCIAL_USE = /근린생활|판매|업무|숙박|교육연구/;
const INDUSTRIAL_USE = /공장|창고|자동차|위험물|동물|자원순환|분뇨|운수/;

/** Commercial and factory files have the same fields, so only a building's use tells them apart. */
export function businessFamilyOf(buildingUse: string): Family | null {
  if (COMMERCIAL_USE.test(buildingUse)) return "Nrg";
  return INDUSTRIAL_USE.test(buildingUse) ? "Indu" : null;
}

/** The family that most of a file's uses point to. Its name settles a tie. */
export function businessFamilyOfFile(
  buildingUses: string[],
  fileName: string,
): Family {
  const count = (family: Family) =>
    buildingUses.filter((use) => businessFamilyOf(use) === family).length;
  const lead = count("Indu") - count("Nrg");
  return lead > 0 || (lead === 0 && /InduTrade|공장/.test(fileName))
    ? "Indu"
    : "Nrg";
}
