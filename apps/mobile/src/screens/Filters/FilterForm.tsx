import {
  DEAL_TYPES,
  PROJECT_TYPES,
  PROPERTY_TYPES,
  STAGES,
  ZONE_STATUSES,
} from "@piljido/domain";
import { StyleSheet, View } from "react-native";
import { ChipRow, Deferred, Section, TextField } from "../../components";
import { DistrictChip } from "../../components/zones/DistrictChip";
import { useT } from "../../i18n";
import { ZONE_COLORS } from "../../theme/zoneColors";
import { dealTypesOf } from "../../stores/filters";
import { SPACE, useTheme } from "../../theme";
import { ChoiceSection } from "./ChoiceSection";
import { Contractors } from "./Contractors";
import {
  COUNT_RANGES,
  YEAR_RANGE,
  type Draft,
  type Problem,
  type Range,
} from "./draft";

interface Props {
  draft: Draft;
  problems: Problem[];
  onChange: (change: Draft) => void;
}

export function FilterForm(props: Props) {
  const { draft, onChange } = props;
  const t = useT();
  const { scheme } = useTheme();
  return (
    <>
      <Section title={t("filters.districts")}>
        <ChipRow wrap label={t("filters.districts")}>
          <DistrictChip
            chosen={draft.districts}
            onChange={(districts) => onChange({ districts })}
          />
        </ChipRow>
      </Section>
      <ChoiceSection
        title={t("filters.projectTypes")}
        all={PROJECT_TYPES}
        chosen={draft.projectTypes}
        nameOf={(type) => t(`terms.projectType.${type}`)}
        colorOf={(type) => ZONE_COLORS[scheme][type]}
        onChange={(projectTypes) => onChange({ projectTypes })}
      />
      <ChoiceSection
        title={t("filters.stages")}
        note={t("filters.stagesNote")}
        all={STAGES}
        chosen={draft.stages}
        nameOf={(stage) => t(`terms.stage.${stage}`)}
        onChange={(stages) => onChange({ stages })}
      />
      <ChoiceSection
        title={t("filters.statuses")}
        note={t("filters.statusesNote")}
        all={ZONE_STATUSES}
        chosen={draft.statuses}
        nameOf={(status) => t(`terms.status.${status}`)}
        onChange={(statuses) => onChange({ statuses })}
      />
      <Deferred>
        <Contractors
          chosen={draft.contractors}
          onChange={(contractors) => onChange({ contractors })}
        />
        <Section title={t("filters.size")} note={t("filters.sizeNote")}>
          {COUNT_RANGES.map((range) => (
            <RangeFields key={range.join()} range={range} {...props} />
          ))}
        </Section>
        <ChoiceSection
          title={t("filters.types")}
          note={t("filters.typesNote")}
          all={PROPERTY_TYPES}
          chosen={draft.types}
          nameOf={(type) => t(`terms.propertyType.${type}`)}
          onChange={(types) => onChange({ types })}
        />
        <ChoiceSection
          title={t("filters.dealTypes")}
          all={DEAL_TYPES}
          chosen={dealTypesOf(draft)}
          nameOf={(type) => t(`terms.dealType.${type}`)}
          onChange={(dealTypes) => onChange({ dealTypes })}
        />
        <Section title={t("filters.years")}>
          <RangeFields range={YEAR_RANGE} {...props} />
        </Section>
      </Deferred>
    </>
  );
}

function RangeFields({
  range,
  draft,
  problems,
  onChange,
}: Props & { range: Range }) {
  const t = useT();
  return (
    <View style={styles.range}>
      {range.map((bound) => {
        const problem = problems.find((each) => each.bound === bound);
        return (
          <TextField
            key={bound}
            label={t(`filters.bound.${bound}`)}
            placeholder={t("filters.any")}
            inputMode="numeric"
            returnKeyType="done"
            value={draft[bound] ?? ""}
            onChangeText={(text) => onChange({ [bound]: text })}
            error={
              problem &&
              t(`filters.problem.${problem.kind}`, { max: problem.max })
            }
            style={styles.bound}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: "row", gap: SPACE.md, paddingVertical: 6 },
  bound: { flex: 1 },
});
