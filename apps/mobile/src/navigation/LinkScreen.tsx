import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { Loading, ReadState, Screen } from "../components";
import { useTarget } from "../hooks/useTarget";
import { useT } from "../i18n";
import { isParcel } from "../stores/target";
import { showToast } from "../stores/toast";
import { targetOfPath } from "./links";
import type { RootScreenProps } from "./routes";
import { useOpen } from "./useOpen";

/** Finds a link's target, then gives way to it, with the map centred underneath. */
export function LinkScreen({ route, navigation }: RootScreenProps<"Link">) {
  const t = useT();
  const open = useOpen();
  const isFocused = useIsFocused();
  const ref = targetOfPath(route.params.path);
  const read = useTarget(ref);
  const target = read.data;
  const isGone =
    !ref || read.failure === "notFound" || read.failure === "refused";

  useEffect(() => {
    if (!isFocused) return;
    if (isGone) {
      showToast(t("common.failure.notFound"));
      navigation.goBack();
    } else if (target && isParcel(target)) {
      open.openParcel(target.pnu, target);
    } else if (target) {
      open.showZoneOnMap(target);
      open.openZone(target.id);
    }
  }, [isFocused, isGone, target, navigation, open, t]);

  return (
    <Screen back title={t("common.appName")}>
      {isGone ? (
        <Loading />
      ) : (
        <ReadState read={read}>{() => <Loading />}</ReadState>
      )}
    </Screen>
  );
}
