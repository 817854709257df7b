import { ageInYears, type BuildingDto } from "@piljido/domain";
import { Section, Tag, TagRow } from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { RegisterFacts, type Fact } from "../RegisterFacts";
import { blockName } from "./blockName";

/** The register's title section (표제부). */
export function BuildingTitle({ building }: { building: BuildingDto }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { approvalDate, constructionStartedOn, floorsAbove, floorsBelow } =
    building;

  const percent = (pct: number) => format.percent(pct, 2);
  const figures: [string, number | null, (value: number) => string][] = [
    [t("terms.basis.floorArea"), building.totalFloorAreaM2, format.area],
    [t("parcel.building.siteArea"), building.siteAreaM2, format.area],
    [t("parcel.building.footprint"), building.footprintM2, format.area],
    [t("parcel.building.coverage"), building.coveragePct, percent],
    [t("parcel.building.floorAreaRatio"), building.floorAreaRatioPct, percent],
    [
      t("parcel.building.height"),
      building.heightM,
      (meters) =>
        t("parcel.building.meters", { meters: format.number(meters, 2) }),
    ],
    [t("parcel.building.households"), building.households, format.number],
    [t("parcel.building.parking"), building.parkingSpaces, format.number],
    [t("parcel.building.lifts"), building.lifts, format.number],
  ];
  const storeys = dotted(
    floorsAbove !== null && t("parcel.building.above", { floors: floorsAbove }),
    !!floorsBelow && t("parcel.building.below", { floors: floorsBelow }),
  );
  const date = building.underConstruction
    ? constructionStartedOn
    : approvalDate;
  const age =
    approvalDate && !building.underConstruction
      ? t("parcel.building.age", { count: ageInYears(approvalDate, today) })
      : null;
  const facts: Fact[] = [
    [t("parcel.field.buildingUse"), building.use],
    [
      t(
        `parcel.building.${building.underConstruction ? "started" : "approved"}`,
      ),
      date && format.fullDate(date),
      age,
    ],
    [t("parcel.building.storeys"), storeys],
    [t("parcel.building.structure"), building.structure],
    ...figures.map(([label, value, write]): Fact => [
      label,
      value === null ? null : write(value),
    ]),
  ];

  return (
    <Section
      title={t("parcel.building.register")}
      note={dotted(building.name, blockName(building.block, t))}
    >
      <TagRow>
        {building.underConstruction && (
          <Tag label={t("terms.ageBand.underConstruction")} tone="warning" />
        )}
        {building.hasViolation && (
          <Tag label={t("parcel.building.violation")} tone="danger" />
        )}
      </TagRow>
      <RegisterFacts facts={facts} />
    </Section>
  );
}
