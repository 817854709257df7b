import type { LandUsePlan } from "@piljido/domain";
import {
  FactRow,
  Footnote,
  ListRow,
  Section,
  Tag,
  Text,
  type TagTone,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useRegisterWord } from "../../i18n/registerWords";
import { RegisterFacts, type Fact } from "./RegisterFacts";
import { TabPage } from "./TabPage";
import type { TabProps } from "./tabs";

const RELATION_TONES: Record<LandUsePlan["relation"], TagTone> = {
  inside: "info",
  partlyInside: "warning",
  adjoining: "neutral",
};

export function LandUseTab({ parcel }: TabProps) {
  const t = useT();
  const format = useFormat();
  const word = useRegisterWord();
  const copyable = (text: string) => (
    <Text selectable variant="bodyStrong" align="right">
      {text}
    </Text>
  );
  const { landUse, secondLandUse, roadFrontage, slopeDeg } = parcel;
  // Sales are reported with the zoning, which stands in where the land register is not loaded.
  const report = landUse
    ? undefined
    : parcel.history.deals.items.find((deal) => deal.zoning);
  const facts: Fact[] = [
    [t("parcel.field.landCategory"), parcel.landCategory],
    [
      t("parcel.land.area"),
      format.area(parcel.areaM2),
      parcel.areaIsRegistered ? null : t("parcel.land.measured"),
    ],
    [
      t("parcel.field.zoning"),
      report?.zoning ?? landUse,
      report &&
        t("parcel.land.asReported", {
          month: format.month(report.contractDate),
        }),
    ],
    ...(secondLandUse
      ? [[t("parcel.land.secondZoning"), secondLandUse] satisfies Fact]
      : []),
    [
      t("parcel.land.frontage"),
      roadFrontage && t(`parcel.land.road.${roadFrontage}`),
    ],
    [t("parcel.land.actualUse"), parcel.actualUse],
    [t("parcel.land.shape"), parcel.shape],
    [t("parcel.land.terrain"), parcel.terrain],
    [
      t("parcel.land.slope"),
      slopeDeg === null ? null : `${format.number(slopeDeg, 1)}°`,
      t("parcel.land.slopeNote"),
    ],
  ];
  return (
    <TabPage>
      <Section title={t("parcel.land.title")}>
        <RegisterFacts facts={facts} />
      </Section>
      <Section title={t("parcel.land.plans")}>
        {parcel.plans.map(({ code, name, relation }) => (
          <ListRow
            key={code + relation}
            title={word(name)}
            subtitle={word(name) === name ? null : name}
            trailing={
              <Tag
                label={t(`parcel.land.relation.${relation}`)}
                tone={RELATION_TONES[relation]}
              />
            }
          />
        ))}
        {parcel.plans.length === 0 && (
          <Footnote>{t("parcel.land.noPlans")}</Footnote>
        )}
      </Section>
      <Section title={t("parcel.land.address")}>
        <FactRow
          label={t("parcel.field.lot")}
          value={copyable(parcel.address)}
          note={parcel.roadAddress}
        />
        <FactRow label={t("parcel.field.pnu")} value={copyable(parcel.pnu)} />
      </Section>
    </TabPage>
  );
}
