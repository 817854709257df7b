import type { ParcelDto } from "@piljido/domain";
import Calculator from "lucide-react-native/icons/calculator";
import { Chip, ChipRow } from "../../components";
import { useT } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import { ZONE_COLORS } from "../../theme/zoneColors";
import { useOpen, useRootNavigation } from "../../navigation";
import { useTheme } from "../../theme";
import { PANEL_INSET } from "./panelContext";

/** The renewal zones that the lot lies in, and the calculator for the live one. */
export function ZoneLinks({
  parcel: { pnu, zoneId, zones },
}: {
  parcel: ParcelDto;
}) {
  const t = useT();
  const { scheme } = useTheme();
  const { openZone } = useOpen();
  const navigation = useRootNavigation();
  if (zones.length === 0) return null;
  return (
    <ChipRow inset={PANEL_INSET} label={t("common.tabs.ZonesTab")}>
      {zones.map(({ id, name, projectType, stage, status }) => (
        <Chip
          key={id}
          label={dotted(
            name,
            status === "active"
              ? t(`terms.stageShort.${stage}`)
              : t(`terms.status.${status}`),
          )}
          dotColor={ZONE_COLORS[scheme][projectType]}
          onPress={() => openZone(id)}
        />
      ))}
      {zoneId ? (
        <Chip
          icon={Calculator}
          label={t("parcel.calculator")}
          onPress={() => navigation.navigate("Calculator", { zoneId, pnu })}
        />
      ) : null}
    </ChipRow>
  );
}
