import { renewalCost } from "@piljido/domain";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRead } from "../../api";
import {
  Button,
  ReadState,
  Screen,
  Section,
  TextField,
} from "../../components";
import { useToday } from "../../hooks/useToday";
import { useLanguage } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import type { RootScreenProps } from "../../navigation";
import { SPACE, useLayout } from "../../theme";
import { Notice } from "../../components/Notice";
import { useWording } from "../../i18n/wording";
import { FIELDS, readFields, type Edits } from "./fields";
import { prefillOf } from "./prefill";
import { Results, Totals } from "./Results";
import { FlatAdvice, Warnings } from "./Warnings";

export function CalculatorScreen({
  route,
  navigation,
}: RootScreenProps<"Calculator">) {
  const { zoneId: id, pnu } = route.params;
  const wording = useWording();
  const { t } = wording;
  const language = useLanguage();
  const { isWide } = useLayout();
  const today = useToday();
  const [edits, setEdits] = useState<Edits>({});
  // Choosing a parcel asks for its estimate; the other figures stay as typed.
  useEffect(() => setEdits(({ appraisalWon, ...others }) => others), [pnu]);

  const zoneRead = useRead("zone", { id });
  const parcelRead = useRead("parcel", pnu ? { pnu } : null);
  const zone = zoneRead.data;
  const parcel = parcelRead.data;
  const estimate = useRead(
    "zoneEstimates",
    pnu && zone?.entitlement ? { id, pnu } : null,
  ).data?.items[0];

  const prefill = zone
    ? prefillOf({ zone, pnu, parcel, estimate }, today, wording)
    : {};
  const { fields, inputs } = readFields(edits, prefill, language, wording);
  const cost = renewalCost(inputs);

  return (
    <Screen
      back
      scroll
      title={t("calculator.title")}
      subtitle={dotted(zone?.name, parcel?.lotLabel)}
      actions={
        Object.keys(edits).length > 0 && (
          <Button
            variant="plain"
            label={t("common.reset")}
            onPress={() => setEdits({})}
          />
        )
      }
      footer={zone && <Totals cost={cost} />}
    >
      <ReadState read={zoneRead}>
        {(loaded) => (
          <>
            {parcelRead.failure && (
              <Notice warning message={t("calculator.parcelFailed")} />
            )}
            <Warnings zone={loaded} parcel={parcel} />
            <View style={isWide && styles.columns}>
              <View style={isWide && styles.column}>
                <Section title={t("calculator.inputs")}>
                  {FIELDS.map((name) => (
                    <TextField
                      key={name}
                      label={t(`calculator.field.${name}`)}
                      inputMode="decimal"
                      returnKeyType="done"
                      selectTextOnFocus
                      value={fields[name].text}
                      suffix={fields[name].suffix}
                      hint={fields[name].hint}
                      error={fields[name].error}
                      onChangeText={(text) =>
                        setEdits((earlier) => ({ ...earlier, [name]: text }))
                      }
                      style={styles.field}
                    />
                  ))}
                  {!!inputs.depositWon && loaded.permitArea !== false && (
                    <Notice message={t("calculator.permit")} />
                  )}
                  {loaded.entitlement && !pnu && (
                    <Button
                      variant="secondary"
                      label={t("calculator.pickParcel")}
                      onPress={() =>
                        navigation.navigate("ZoneEstimates", { id })
                      }
                    />
                  )}
                </Section>
              </View>
              <View style={isWide && styles.column}>
                <Results cost={cost} />
                <FlatAdvice zone={loaded} parcel={parcel} />
              </View>
            </View>
          </>
        )}
      </ReadState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACE.xxl },
  column: { flex: 1 },
  field: { marginBottom: SPACE.md },
});
