import { Loading, Screen } from "../../components";
import { useT } from "../../i18n";

export function SavedScreen() {
  const t = useT();
  return (
    <Screen title={t("common.appName")}>
      <Loading />
    </Screen>
  );
}
