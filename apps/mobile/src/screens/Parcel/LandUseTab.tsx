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
import { RegisterFact } from "./RegisterFact";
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
  return (
    <TabPage>
      <Section title={t("parcel.land.title")}>
        <RegisterFact
          label={t("parcel.field.landCategory")}
          value={parcel.landCategory}
        />
        <FactRow
          label={t("parcel.land.area")}
          value={format.area(parcel.areaM2)}
          note={parcel.areaIsRegistered ? null : t("parcel.land.measured")}
        />
        <RegisterFact label={t("parcel.field.zoning")} value={parcel.landUse} />
        {parcel.secondLandUse ? (
          <RegisterFact
            label={t("parcel.land.secondZoning")}
            value={parcel.secondLandUse}
          />
        ) : null}
        <FactRow
          label={t("parcel.land.frontage")}
          value={
            parcel.roadFrontage && t(`parcel.land.road.${parcel.roadFrontage}`)
          }
        />
        <RegisterFact
          label={t("parcel.land.actualUse")}
          value={parcel.actualUse}
        />
        <RegisterFact label={t("parcel.land.shape")} value={parcel.shape} />
        <RegisterFact label={t("parcel.land.terrain")} value={parcel.terrain} />
        <FactRow
          label={t("parcel.land.slope")}
          value={parcel.slopeDeg}
          format={(degrees: number) => `${format.number(degrees, 1)}°`}
          note={parcel.slopeDeg === null ? null : t("parcel.land.slopeNote")}
        />
        <FactRow
          label={t("parcel.land.address")}
          value={copyable(parcel.address)}
          note={parcel.roadAddress}
        />
        <FactRow label={t("parcel.field.pnu")} value={copyable(parcel.pnu)} />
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
    </TabPage>
  );
}
