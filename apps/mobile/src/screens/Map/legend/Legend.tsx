import { MIN_ZOOM } from "@piljido/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pentagon from "lucide-react-native/icons/pentagon";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { Button, Icon, Text, Touchable } from "../../../components";
import { useT } from "../../../i18n";
import { updateSettings, useSettings } from "../../../stores/settings";
import { RADIUS, SPACE, themedStyles } from "../../../theme";
import { startTool, useMapState } from "../mapState";
import { ColorLayerKey } from "./ColorLayerKey";
import { PriceKey, ThemeKey, ZoneKey } from "./SymbolKeys";
import { RAISED } from "../raised";

/** Explains what the view is mainly about: the colour layer, or else the zones or the prices. */
export function Legend({ hasPanel }: { hasPanel: boolean }) {
  const t = useT();
  const styles = useStyles();
  const wasFolded = useSettings((settings) => settings.legendFolded);
  // A side panel pushes it over the map, where it could cover the chosen lot.
  const [opensBesidePanel, openBesidePanel] = useState(false);
  const isFolded = hasPanel ? !opensBesidePanel : wasFolded;
  const layer = useSettings((settings) => settings.activeLayer);
  const isFarOut = useMapState(
    ({ viewport }) => viewport !== null && viewport.zoom < MIN_ZOOM.colorLayers,
  );

  return (
    <View role="region" aria-label={t("layers.legend")} style={styles.card}>
      <Touchable
        aria-expanded={!isFolded}
        style={styles.head}
        onPress={() =>
          hasPanel
            ? openBesidePanel(isFolded)
            : updateSettings({ legendFolded: !isFolded })
        }
      >
        <Text variant="captionStrong">
          {layer === "none" ? t("layers.legend") : t(`layers.name.${layer}`)}
        </Text>
        <Icon
          icon={isFolded ? ChevronUp : ChevronDown}
          size={16}
          color="muted"
        />
      </Touchable>
      {!isFolded && (
        <ScrollView
          tabIndex={0}
          style={styles.body}
          contentContainerStyle={styles.keys}
        >
          {layer === "none" ? (
            isFarOut ? (
              <ZoneKey />
            ) : (
              <PriceKey />
            )
          ) : (
            <>
              <ColorLayerKey layer={layer} />
              <Text variant="tag" color={isFarOut ? "warning" : "muted"}>
                {isFarOut ? t("layers.zoomIn") : t(`layers.basis.${layer}`)}
              </Text>
            </>
          )}
          <ThemeKey />
        </ScrollView>
      )}
      {layer === "age" && (
        <Button
          variant="plain"
          icon={Pentagon}
          label={t("layers.drawArea")}
          style={styles.draw}
          onPress={() => startTool("ages")}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...RAISED,
    flexShrink: 1,
    maxHeight: "100%",
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  // On a phone it would stretch the card over the map.
  body: { flexGrow: 0, width: 220, maxWidth: "100%", marginTop: -SPACE.xs },
  keys: { gap: 6, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  draw: { borderTopWidth: 1, borderRadius: 0, borderColor: colors.hairline },
}));
