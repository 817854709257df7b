import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { failureOf } from "../api";
import { IconButton } from "../components";
import { useToday } from "../hooks/useToday";
import { useT } from "../i18n";
import { useParts } from "../parts";
import { showToast } from "../stores/toast";
import { TOUCH_TARGET, useTheme } from "../theme";
import { toCsv, type Table } from "./csv";
import { MAX_EXPORTED_ROWS, TooManyRows } from "./table";

interface Props {
  /** The file's name, to which the date and `.csv` are added. */
  name: string;
  /** The header row first. */
  table: () => Table | Promise<Table>;
}

export function ExportButton({ name, table }: Props) {
  const t = useT();
  const today = useToday();
  const { colors } = useTheme();
  const { saveFile } = useParts();
  const [isBusy, setBusy] = useState(false);

  async function save() {
    setBusy(true);
    try {
      await saveFile(`${name} ${today}.csv`, await toCsv(await table()));
    } catch (error) {
      if (error instanceof TooManyRows)
        showToast(t("parcel.export.tooMany", { max: MAX_EXPORTED_ROWS }));
      else if (failureOf(error) === "unreachable")
        showToast(t("parcel.export.needsConnection"));
      else showToast(t("parcel.export.failed"));
    } finally {
      setBusy(false);
    }
  }

  return isBusy ? (
    <ActivityIndicator
      aria-label={t("parcel.export.busy")}
      color={colors.primary}
      style={styles.busy}
    />
  ) : (
    <IconButton
      icon={Download}
      label={t("parcel.export.action")}
      onPress={() => void save()}
    />
  );
}

const styles = StyleSheet.create({
  busy: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
