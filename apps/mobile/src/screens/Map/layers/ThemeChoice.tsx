import { THEMES } from "@piljido/domain";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../../components";
import { useT } from "../../../i18n";
import { updateSettings, useSettings } from "../../../stores/settings";
import { RADIUS, SPACE, themedStyles, useLayout } from "../../../theme";
import { toggled } from "../../../utils/toggled";
import { ThemePin } from "./ThemePin";

export function ThemeChoice() {
  const t = useT();
  const styles = useStyles();
  const flexBasis = useLayout().isCramped ? "100%" : "45%";
  const chosen = useSettings((settings) => settings.themeOverlays);
  return (
    <View role="group" aria-label={t("layers.themes")} style={styles.grid}>
      {THEMES.map((theme) => {
        const isOn = chosen.includes(theme);
        return (
          <Touchable
            key={theme}
            role="checkbox"
            aria-checked={isOn}
            style={[styles.option, { flexBasis }, isOn && styles.on]}
            onPress={() =>
              updateSettings({ themeOverlays: toggled(THEMES, chosen, theme) })
            }
          >
            <ThemePin theme={theme} size={30} />
            <Text variant="captionStrong" style={styles.label}>
              {t(`terms.theme.${theme}`)}
            </Text>
            {isOn && (
              <View style={styles.check}>
                <Icon icon={Check} size={12} color="onPrimary" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  option: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
    borderColor: colors.hairline,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.tint },
  label: { flex: 1 },
  check: {
    position: "absolute",
    top: -6,
    right: -6,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
