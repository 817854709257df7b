import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Chip,
  ChipRow,
  NameDialog,
  Screen,
  Section,
} from "../../components";
import { useDebounced } from "../../hooks/useDebounced";
import { useToday } from "../../hooks/useToday";
import { useT } from "../../i18n";
import type { RootScreenProps } from "../../navigation";
import { setFilters, useFilters } from "../../stores/filters";
import { addPreset, usePresets } from "../../stores/presets";
import { showToast } from "../../stores/toast";
import { SPACE } from "../../theme";
import { draftOf, readDraft } from "./draft";
import { FilterForm } from "./FilterForm";
import { LeaveGuard } from "./LeaveGuard";
import { MatchCount } from "./MatchCount";

/** The count and the errors wait for a pause, so that a half-typed year is not called wrong. */
const PAUSE_MS = 400;

export function FiltersScreen({ navigation }: RootScreenProps<"Filters">) {
  const t = useT();
  const thisYear = Number(useToday().slice(0, 4));
  const active = useFilters((state) => state.filters);
  const presets = usePresets((state) => state.items);
  const [draft, setDraft] = useState(() => draftOf(active));
  const [isNaming, setNaming] = useState(false);
  const [isApplied, setApplied] = useState(false);

  const current = readDraft(draft, thisYear);
  const settled = readDraft(useDebounced(draft, PAUSE_MS), thisYear);
  const isInvalid = current.problems.length > 0;
  const hasChanges =
    JSON.stringify(current) !==
    JSON.stringify(readDraft(draftOf(active), thisYear));

  // Leaves a render after Apply, when the guard no longer sees changes.
  useEffect(() => {
    if (isApplied) navigation.goBack();
  }, [isApplied, navigation]);

  function apply() {
    setFilters(current.filters);
    setApplied(true);
  }

  function savePreset(name: string) {
    addPreset(name, current.filters);
    showToast(t("filters.presetSaved", { name }));
  }

  return (
    <Screen
      back
      scroll
      title={t("filters.title")}
      actions={
        <Button
          variant="plain"
          label={t("common.reset")}
          onPress={() => setDraft({})}
        />
      }
      footer={
        <View style={styles.footer}>
          <MatchCount filters={settled.filters} problem={settled.problems[0]} />
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t("filters.savePreset")}
              disabled={isInvalid}
              onPress={() => setNaming(true)}
              style={styles.button}
            />
            <Button
              label={t("common.apply")}
              disabled={isInvalid}
              onPress={apply}
              style={styles.button}
            />
          </View>
        </View>
      }
    >
      {presets.length > 0 && (
        <Section title={t("filters.presets")}>
          <ChipRow label={t("filters.presets")}>
            {presets.map(({ id, name, criteria }) => (
              <Chip
                key={id}
                label={name}
                onPress={() => setDraft(draftOf(criteria))}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <FilterForm
        draft={draft}
        problems={settled.problems}
        onChange={(change) =>
          setDraft((earlier) => ({ ...earlier, ...change }))
        }
      />
      {isNaming && (
        <NameDialog
          title={t("filters.savePreset")}
          onSave={savePreset}
          onClose={() => setNaming(false)}
        />
      )}
      <LeaveGuard hasChanges={hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: SPACE.sm, marginTop: -SPACE.xs },
  buttons: { flexDirection: "row", gap: SPACE.sm },
  button: { flex: 1 },
});
