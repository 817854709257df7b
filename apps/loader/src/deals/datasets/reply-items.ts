import { FileError } from "../../errors.js";
import { textOf, type ReplyItem } from "../api-reply.js";
import {
  businessFamilyOfFile,
  kindOf,
  presaleRights,
  type DealKind,
  type Family,
} from "../kinds.js";
import type { Report } from "../stage-deal.js";

/** A tag that only one family's items have. */
const TELLING_TAGS: [tag: string, Family][] = [
  ["aptNm", "Apt"],
  ["mhouseNm", "RH"],
  ["offiNm", "Offi"],
  ["totalFloorAr", "SH"],
  ["dealArea", "Land"],
  ["buildingAr", "Nrg"],
];

/** A reply does not name its service, so its tags must. */
export function kindOfItems(items: ReplyItem[], fileName: string): DealKind {
  const has = (tag: string) => items.some((item) => tag in item);
  if (has("ownershipGbn")) throw presaleRights();
  const [family, other] = TELLING_TAGS.filter(([tag]) => has(tag)).map(
    ([, name]) => name,
  );
  if (!family)
    throw new FileError("its items match none of the ministry's deal services");
  if (other || (has("deposit") && has("dealAmount")))
    throw new FileError(
      "it mixes the items of several services; save each reply as a file of its own",
    );
  const uses = () => items.map((item) => textOf(item, "buildingUse"));
  return kindOf(
    family === "Nrg" ? businessFamilyOfFile(uses(), fileName) : family,
    has("deposit"),
  );
}

export function reportOf(item: ReplyItem): Report {
  const text = (tag: string) => textOf(item, tag);
  return {
    lot: text("jibun"),
    month: `${text("dealYear")}-${text("dealMonth")}`,
    day: text("dealDay"),
    price: text("dealAmount"),
    deposit: text("deposit"),
    rent: text("monthlyRent"),
    area:
      text("excluUseAr") ||
      text("totalFloorAr") ||
      text("buildingAr") ||
      text("dealArea"),
    landArea: text("plottageAr"),
    landShare: text("landAr"),
    floor: text("floor"),
    block: text("aptDong"),
    buildingName: text("aptNm") || text("mhouseNm") || text("offiNm"),
    buildYear: text("buildYear"),
    buildingType: text("buildingType"),
    buildingUse: text("buildingUse"),
    houseType: text("houseType"),
    zoning: text("landUse"),
    landCategory: text("jimok"),
    road: text("roadNm") || text("roadnm"),
    roadWidth: "",
    share: text("shareDealingType"),
    channel: text("dealingGbn"),
    canceledOn: text("cdealDay"),
    leaseTerm: text("contractTerm"),
    leaseType: text("contractType"),
    renewalRight: text("useRRRight"),
    previousDeposit: text("preDeposit"),
    previousRent: text("preMonthlyRent"),
  };
}
