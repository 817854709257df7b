import { ageInYears, type BuildingDto } from "@piljido/domain";
import { FactRow, Footnote, Section, Tag, TagRow } from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { RegisterFact } from "../RegisterFact";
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
  const unknown = figures
    .filter(([, value]) => value === null)
    .map(([label]) => label);
  const storeys = dotted(
    floorsAbove !== null && t("parcel.building.above", { floors: floorsAbove }),
    !!floorsBelow && t("parcel.building.below", { floors: floorsBelow }),
  );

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
      <RegisterFact
        label={t("parcel.field.buildingUse")}
        value={building.use}
      />
      {building.underConstruction ? (
        <FactRow
          label={t("parcel.building.started")}
          value={constructionStartedOn}
          format={format.fullDate}
        />
      ) : (
        <FactRow
          label={t("parcel.building.approved")}
          value={approvalDate}
          format={format.fullDate}
          note={
            approvalDate &&
            t("parcel.building.age", { count: ageInYears(approvalDate, today) })
          }
        />
      )}
      <FactRow label={t("parcel.building.storeys")} value={storeys || null} />
      <RegisterFact
        label={t("parcel.building.structure")}
        value={building.structure}
      />
      {figures.map(
        ([label, value, write]) =>
          value !== null && (
            <FactRow key={label} label={label} value={write(value)} />
          ),
      )}
      {unknown.length > 0 && (
        <Footnote>{`${t("common.notDisclosed")}: ${unknown.join(", ")}`}</Footnote>
      )}
    </Section>
  );
}
