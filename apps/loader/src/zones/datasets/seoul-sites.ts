import type { ProjectFields } from "../source-rows.js";
import { SEOUL } from "../sources.js";
import { parseRatio, readIdentity, readSizeBands, readUnits } from "./cells.js";
import { kindInName, readKindAndStage } from "./words.js";
import { zoneTable } from "./zone-dataset.js";

const SITE_HEADINGS = {
  district: "자치구",
  kind: "사업구분",
  address: "대표지번",
  stage: "진행단계",
};

/** The largest project yet has about 12,000 homes. More is a typing slip. */
const MAX_BELIEVABLE_UNITS = 15_000;

function readSite(
  row: Record<keyof typeof SITE_HEADINGS | "name" | "state", string>,
): ProjectFields {
  return {
    sido: SEOUL,
    status:
      row.state.replace(/\s/g, "") === "일시중단" ? "suspended" : "active",
    ...readIdentity(row),
    ...readKindAndStage(row),
    ...kindInName(row.name),
    // The city's export includes its staff's trial entries.
    ...(row.name.includes("테스트") && { isOutOfScope: true }),
  };
}

/** The site list of 정비사업 정보몽땅. */
export const seoulSites = zoneTable("seoul-sites", {
  required: { ...SITE_HEADINGS, name: "사업장명" },
  optional: { state: "운영구분" },
  read: (row) => ({ project: readSite(row) }),
});

/** OA-2253. Associations typed its areas, which are often off by a power of ten, so they are not read. */
export const seoulSiteDetails = zoneTable("seoul-site-details", {
  required: { ...SITE_HEADINGS, name: "추진위원회/조합명" },
  optional: {
    state: "상태",
    ratio: "용적률",
    sale: "분양세대총수",
    sale60: "60㎡이하",
    sale85: "60㎡초과~85㎡이하",
    saleLarger: "85㎡초과",
    rental: "임대세대총수",
    rental40: "(임대)40㎡이하",
    rental50: "(임대)40㎡초과~50㎡이하",
    rentalLarger: "(임대)50㎡초과",
  },
  read(row) {
    const saleUnits = readUnits(row.sale, "sale units");
    const rentalUnits = readUnits(row.rental, "rental units");
    const saleBands = readSizeBands(
      "sale",
      [60, 85],
      [row.sale60, row.sale85, row.saleLarger],
    );
    const total = saleUnits && saleUnits + (rentalUnits ?? 0);
    if ((total ?? 0) > MAX_BELIEVABLE_UNITS) return { project: readSite(row) };
    return {
      project: {
        ...readSite(row),
        totalHouseholds: total,
        rentalUnits,
        floorAreaRatioPct: parseRatio(row.ratio),
        supplyBySize: [
          ...saleBands,
          ...readSizeBands(
            "rental",
            [40, 50],
            [row.rental40, row.rental50, row.rentalLarger],
          ),
        ],
      },
    };
  },
});
