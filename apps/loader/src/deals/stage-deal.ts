import { hash } from "node:crypto";
import type { DealType, IsoDate, PropertyType } from "@piljido/domain";
import { readBlock } from "../buildings/labels.js";
import { quoted, RowError } from "../errors.js";
import type { Output } from "../reading/output.js";
import { readDate } from "../values/dates.js";
import { readInteger, readPositive } from "../values/numbers.js";
import { withoutOwnerNames } from "../values/owner-names.js";
import { required, textOrNull } from "../values/text.js";
import type { DealKind } from "./kinds.js";
import {
  flagOf,
  fullZoning,
  parseLeaseTerm,
  readBuildYear,
  readContractDate,
  readWon,
} from "./report-values.js";
import { readLot } from "./reported-lot.js";
import { DEALS } from "./stages.js";

type ReportField =
  | "lot"
  | "month"
  | "day"
  | "price"
  | "deposit"
  | "rent"
  | "area"
  | "landArea"
  | "landShare"
  | "floor"
  | "block"
  | "buildingName"
  | "buildYear"
  | "buildingType"
  | "buildingUse"
  | "houseType"
  | "zoning"
  | "landCategory"
  | "road"
  | "roadWidth"
  | "share"
  | "channel"
  | "canceledOn"
  | "leaseTerm"
  | "leaseType"
  | "renewalRight"
  | "previousDeposit"
  | "previousRent";

/** One row of a download or one item of a reply, as trimmed text. */
export type Report = Record<ReportField, string>;

interface Origin {
  kind: DealKind;
  /** The district's name or code, then the dong. */
  place: string;
  dongName: string;
  /** The API can flag a cancellation without dating it. */
  isFlaggedCanceled?: boolean;
}

function isStrata({ buildingType }: Report): boolean {
  const strata = flagOf(buildingType, "집합", "일반");
  if (strata === null)
    throw new RowError(
      `building type ${quoted(buildingType)} is neither 집합 nor 일반`,
    );
  return strata;
}

function propertyTypeOf(kind: DealKind, report: Report): PropertyType {
  switch (kind) {
    case "AptTrade":
    case "AptRent":
      return "apartment";
    case "RHTrade":
    case "RHRent":
      return "villa";
    case "OffiTrade":
    case "OffiRent":
      return "officetel";
    case "SHTrade":
    case "SHRent":
      return report.houseType === "다가구" ? "multiFamily" : "detached";
    case "LandTrade":
      return "land";
    case "NrgTrade":
      return isStrata(report) ? "commercialUnit" : "commercial";
    case "InduTrade":
      return isStrata(report) && report.buildingUse.startsWith("공장")
        ? "knowledgeCenter"
        : "factory";
  }
}

function readMoney(
  kind: DealKind,
  report: Report,
): { dealType: DealType; price: number; rent: number | null } {
  if (kind.endsWith("Trade")) {
    const price = required(readWon(report.price, "price"), "the price");
    if (price <= 0)
      throw new RowError(`price ${quoted(report.price)} is not above zero`);
    return { dealType: "sale", price, rent: null };
  }
  const price = required(readWon(report.deposit, "deposit"), "the deposit");
  const rent = readWon(report.rent, "monthly rent") || null;
  if (price < 0 || (rent ?? 0) < 0)
    throw new RowError("the deposit or the rent is negative");
  return { dealType: rent ? "monthly" : "jeonse", price, rent };
}

/** The ministry has published negative ones. */
function readPreviousWon(cell: string, field: string): number | null {
  const won = readWon(cell, field);
  return won !== null && won >= 0 ? won : null;
}

/** Stages one report, so that CSV and API give the same row. Gives its contract date. */
export function stageDeal(
  report: Report,
  { kind, place, dongName, isFlaggedCanceled = false }: Origin,
  out: Output,
): IsoDate {
  const contractDate = readContractDate(report.month, report.day);
  const { dealType, price, rent } = readMoney(kind, report);
  const lot = readLot(report.lot);
  const area = readPositive(report.area, "area");
  const floor = readInteger(report.floor, "floor") || null;
  const canceledOn = readDate(report.canceledOn, "cancellation date");
  const isShare = report.share.startsWith("지분");
  const isBusiness = kind === "NrgTrade" || kind === "InduTrade";
  const [leaseStart, leaseEnd] = parseLeaseTerm(report.leaseTerm);

  // Changing this changes every id.
  const identity = [
    isBusiness ? report.buildingType : kind,
    // The API gives no lot for a leased house.
    kind === "SHRent" ? "" : lot.identity,
    contractDate,
    price,
    rent,
    // The ministry has restated such areas from the whole building's to the share's.
    area === null || (isBusiness && isShare)
      ? ""
      : Math.round(Math.round(area * 10_000) / 100),
    floor,
  ].join("|");

  out.put(DEALS, {
    place,
    id_stem: hash("sha256", `${dongName.split(" ").at(-1)}|${identity}`).slice(
      0,
      16,
    ),
    fingerprint: parseInt(hash("sha256", identity).slice(0, 13), 16),
    kind,
    property_type: propertyTypeOf(kind, report),
    deal_type: dealType,
    dong_name: dongName,
    readable_lot: lot.readable,
    unreadable_lot: lot.unreadable,
    lot_key: lot.key,
    contract_date: contractDate,
    price_won: price,
    monthly_rent_won: rent,
    area_m2: area,
    land_area_m2:
      kind === "LandTrade" ? area : readPositive(report.landArea, "land area"),
    land_share_m2: readPositive(report.landShare, "land share"),
    floor,
    block: readBlock(report.block),
    building_name: withoutOwnerNames(textOrNull(report.buildingName)),
    build_year: readBuildYear(report.buildYear),
    building_use: textOrNull(report.buildingUse),
    zoning: fullZoning(report.zoning),
    land_category: textOrNull(report.landCategory),
    road_name: textOrNull(
      report.road.replace(/(^|\s+)(지하\s?)?\d+(-\d+)?$/, ""),
    ),
    road_width: textOrNull(report.roadWidth.toLowerCase()),
    lease_start: leaseStart,
    lease_end: leaseEnd,
    is_renewal: flagOf(report.leaseType, "갱신", "신규"),
    used_renewal_right: flagOf(report.renewalRight, "사용", "미사용"),
    previous_deposit_won: readPreviousWon(
      report.previousDeposit,
      "previous deposit",
    ),
    previous_rent_won: readPreviousWon(report.previousRent, "previous rent"),
    is_share: isShare,
    is_direct: flagOf(report.channel, "직거래", "중개거래"),
    is_canceled: isFlaggedCanceled || canceledOn !== null,
    canceled_on: canceledOn,
  });
  out.dated(contractDate);
  return contractDate;
}
