import type { ParcelDto } from "@piljido/domain";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import {
  BookmarkButton,
  IconButton,
  ShareButton,
  Text,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import { useRegisterWord } from "../../i18n/registerWords";
import { SPACE } from "../../theme";
import { PANEL_INSET } from "./panelContext";
import { ZoneLinks } from "./ZoneLinks";

interface Props {
  parcel: ParcelDto | undefined;
  onClose: () => void;
}

export function PanelHeader({ parcel, onClose }: Props) {
  const t = useT();
  return (
    <View>
      <View style={styles.titleRow}>
        {parcel && (
          <>
            <Text
              variant="heading"
              role="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {parcel.lotLabel}
            </Text>
            <BookmarkButton target={parcel} />
            <ShareButton target={parcel} />
          </>
        )}
        <IconButton icon={X} label={t("common.close")} onPress={onClose} />
      </View>
      {parcel && (
        <>
          <KeyFacts parcel={parcel} />
          <ZoneLinks parcel={parcel} />
        </>
      )}
    </View>
  );
}

function KeyFacts({ parcel }: { parcel: ParcelDto }) {
  const t = useT();
  const format = useFormat();
  const word = useRegisterWord();
  const approved = parcel.buildings[0]?.approvalDate;
  return (
    <View style={styles.facts}>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {dotted(parcel.name, parcel.roadAddress ?? parcel.address)}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {dotted(
          `${word(parcel.landCategory) ?? t("parcel.basisShort.landArea")} ${format.shortArea(parcel.areaM2)}`,
          word(parcel.landUse),
          approved && t("parcel.builtIn", { year: format.year(approved) }),
        )}
      </Text>
      {parcel.retiredOn ? (
        <Text variant="caption" color="warning">
          {t("parcel.retired", { date: format.fullDate(parcel.retiredOn) })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: PANEL_INSET,
    paddingRight: SPACE.sm,
  },
  title: { flex: 1 },
  // Tucked under the title, and so partly over the buttons' touch targets.
  facts: {
    marginTop: -6,
    paddingHorizontal: PANEL_INSET,
    paddingBottom: 2,
    pointerEvents: "none",
  },
});
