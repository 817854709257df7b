import type { ZoneDto } from "@piljido/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { BookmarkButton, Button, ShareButton } from "../../components";
import { useT } from "../../i18n";
import { useOpen } from "../../navigation";
import { SPACE } from "../../theme";
import { useCompareToggle } from "../../components/zones/useCompareToggle";

export function KeepActions({ zone }: { zone: ZoneDto }) {
  return (
    <>
      <BookmarkButton target={zone} />
      <ShareButton target={zone} />
    </>
  );
}

export function MainActions({ zone }: { zone: ZoneDto }) {
  const t = useT();
  const { showZoneOnMap } = useOpen();
  const { isCompared, toggle } = useCompareToggle(zone.id);
  return (
    <>
      {zone.lat !== null && (
        <Button
          variant="secondary"
          icon={MapPin}
          label={t("common.showOnMap")}
          onPress={() => showZoneOnMap(zone)}
          style={styles.button}
        />
      )}
      <Button
        variant={isCompared ? "secondary" : "primary"}
        icon={isCompared ? undefined : Plus}
        label={t(isCompared ? "zones.compare.remove" : "zones.compare.add")}
        onPress={toggle}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
});
