import {
  CASE_KINDS,
  type ThemeCasesDto,
  type ThemeCasesQuery,
} from "@piljido/domain";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow, SegmentedControl } from "../../components";
import { useFormat, useT } from "../../i18n";
import { SPACE, useLayout } from "../../theme";

export type CaseChoice = Pick<ThemeCasesQuery, "kind" | "year">;
type Years = ThemeCasesDto["years"];

export function countOf(years: Years, { kind, year }: CaseChoice): number {
  return years
    .filter((each) => year === undefined || each.year === year)
    .reduce(
      (sum, each) => sum + (kind ? each[kind] : each.exit + each.loss),
      0,
    );
}

interface Props {
  years: Years;
  choice: CaseChoice;
  onChange: (choice: CaseChoice) => void;
}

export function CaseFilters({ years, choice, onChange }: Props) {
  const t = useT();
  const format = useFormat();
  const { isWide } = useLayout();
  const kinds = [undefined, ...CASE_KINDS].map((kind) => ({
    value: kind ?? ("all" as const),
    label: `${kind ? t(`terms.caseKind.${kind}`) : t("common.all")} ${format.number(countOf(years, { ...choice, kind }))}`,
  }));
  return (
    <>
      <View style={styles.kinds}>
        <SegmentedControl
          label={t("themes.kind")}
          options={kinds}
          value={choice.kind ?? "all"}
          onChange={(kind) =>
            onChange({ ...choice, kind: kind === "all" ? undefined : kind })
          }
        />
      </View>
      <ChipRow wrap={isWide} role="radiogroup" label={t("themes.saleYear")}>
        {[undefined, ...years.map(({ year }) => year)].map((year) => (
          <Chip
            key={year ?? "all"}
            role="radio"
            label={year ? String(year) : t("themes.allYears")}
            selected={year === choice.year}
            onPress={() => onChange({ ...choice, year })}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { maxWidth: 480, marginVertical: SPACE.xs },
});
