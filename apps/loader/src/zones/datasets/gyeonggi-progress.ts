import { GYEONGGI } from "../sources.js";
import {
  parseRatio,
  readArea,
  readIdentity,
  readSizeBands,
  readStageDates,
  readSupply,
  readUnits,
} from "./cells.js";
import { readKindAndStage } from "./words.js";
import { zoneTable } from "./zone-dataset.js";

export const gyeonggiProgress = zoneTable("gyeonggi-progress", {
  required: {
    district: ["시군명", "SIGUN_NM"],
    name: ["정비구역명", "IMPRV_ZONE_NM"],
    kind: ["사업유형", "BIZ_TYPE_NM"],
    stage: ["사업단계", "BIZ_STEP_NM"],
  },
  optional: {
    address: ["위치", "LOCPLC_ADDR"],
    area: ["구역면적(㎡)", "ZONE_AR"],
    existing: "(기존주택)세대수",
    total: "사업시행세대수총계",
    member: "조합원분양세대수",
    general: "일반분양세대수",
    rental: "임대세대수",
    sale40: "(신축주택)면적별분양주택수(40㎡미만)",
    sale60: "(신축주택)면적별분양주택수(40~60㎡)",
    sale85: "(신축주택)면적별분양주택수(60~85㎡)",
    sale135: "(신축주택)면적별분양주택수(85~135㎡)",
    saleLarger: "(신축주택)면적별분양주택수(135㎡이상)",
    rental40: "(신축주택)면적별임대주택수(40㎡미만)",
    rental60: "(신축주택)면적별임대주택수(40~60㎡)",
    rental85: "(신축주택)면적별임대주택수(60~85㎡)",
    ratio: "(신축)용적률",
    members: "조합원수(명)",
    candidate: "정비예정구역고시일자",
    designated: ["정비구역지정일자(최초지정)", "IMPRV_ZONE_APPONT_FIRST_DE"],
    association: ["조합설립인가일자", "ASSOCTN_FOUND_CONFMTN_DE"],
    implementationApproved: ["사업시행인가일자", "BIZ_IMPLMTN_CONFMTN_DE"],
    dispositionApproved: ["관리처분인가일자", "MANAGE_DISPOSIT_CONFMTN_DE"],
    construction: ["착공일자", "STRCONTR_DE"],
    completed: "준공일자",
  },
  read: (row) => ({
    project: {
      sido: GYEONGGI,
      ...readIdentity(row),
      ...readKindAndStage(row),
      ...readSupply(row),
      areaM2: readArea(row.area),
      existingHouseholds: readUnits(row.existing, "existing households"),
      memberSaleUnits: readUnits(row.member, "member units"),
      generalSaleUnits: readUnits(row.general, "general units"),
      memberCount: readUnits(row.members, "members"),
      floorAreaRatioPct: parseRatio(row.ratio),
      supplyBySize: [
        ...readSizeBands(
          "sale",
          [40, 60, 85, 135],
          [row.sale40, row.sale60, row.sale85, row.sale135, row.saleLarger],
        ),
        ...readSizeBands(
          "rental",
          [40, 60, 85],
          [row.rental40, row.rental60, row.rental85],
        ),
      ],
      dates: readStageDates(row),
    },
  }),
});
