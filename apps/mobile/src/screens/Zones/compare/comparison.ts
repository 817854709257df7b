import type { ZoneDto } from "@piljido/domain";
import { dotted } from "../../../i18n/dotted";
import type { Wording } from "../../../i18n/wording";
import {
  factLabel,
  readFact,
  type FactName,
} from "../../../components/zones/zoneFacts";

/** What is compared, under the headings of the zone detail. */
export const COMPARED = [
  { section: "progress", facts: ["stage", "stageTime"] },
  { section: "deals", facts: ["price", "investment", "recentSales", "sales"] },
  {
    section: "overview",
    facts: [
      "district",
      "projectType",
      "area",
      "contractor",
      "constructionCost",
      "floorAreaRatio",
      "rate",
    ],
  },
  {
    section: "supply",
    facts: ["households", "memberUnits", "generalUnits", "rentalUnits"],
  },
  {
    section: "analysis",
    facts: ["deterioration", "averageAge", "smallParcels", "roadAccess"],
  },
  {
    section: "regulations",
    facts: ["permitArea", "regulations", "transfer", "rightsCutoff"],
  },
] as const satisfies { section: string; facts: FactName[] }[];

/** The comparison for a spreadsheet: figures as numbers, each followed by what it is made of. */
export function comparisonTable(zones: ZoneDto[], wording: Wording) {
  const { t } = wording;
  const rows = COMPARED.flatMap(({ facts }): FactName[] => facts).flatMap(
    (name) => {
      const item = factLabel(name, wording);
      const facts = zones.map((zone) => readFact(name, zone, wording));
      const unit = facts.find(({ measure }) => measure)?.measure?.unit;
      const values = [
        item,
        unit ? t(`zones.unit.${unit}`) : null,
        ...facts.map(({ measure, text }) => measure?.value ?? text),
      ];
      const bases = facts.map(({ notes, period }) => dotted(...notes, period));
      return bases.some(Boolean)
        ? [values, [t("zones.compare.basisOf", { item }), null, ...bases]]
        : [values];
    },
  );
  return [
    [
      t("zones.compare.item"),
      t("zones.compare.unit"),
      ...zones.map(({ name }) => name),
    ],
    ...rows,
  ];
}
