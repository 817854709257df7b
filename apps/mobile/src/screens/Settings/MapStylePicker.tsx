import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { Icon, Text, Touchable } from "../../components";
import { useT } from "../../i18n";
import {
  updateSettings,
  useSettings,
  type Settings,
} from "../../stores/settings";
import { MAP_STYLE_SWATCHES, RADIUS, SPACE, themedStyles } from "../../theme";

const STYLES = ["light", "dark", "satellite"] as const;

export function MapStylePicker() {
  const t = useT();
  const styles = useStyles();
  const chosen = useSettings((settings) => settings.mapStyle);
  return (
    <View
      role="radiogroup"
      aria-label={t("settings.mapStyle")}
      style={styles.row}
    >
      {STYLES.map((mapStyle) => (
        <Touchable
          key={mapStyle}
          role="radio"
          aria-checked={mapStyle === chosen}
          onPress={() => updateSettings({ mapStyle })}
          style={styles.option}
        >
          <View
            aria-hidden
            style={[styles.frame, mapStyle === chosen && styles.chosen]}
          >
            <Thumbnail mapStyle={mapStyle} />
          </View>
          <View style={styles.label}>
            {mapStyle === chosen && (
              <Icon icon={Check} size={15} color="primary" />
            )}
            <Text
              variant="captionStrong"
              color={mapStyle === chosen ? "primary" : "secondary"}
            >
              {t(`settings.style.${mapStyle}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function Thumbnail({ mapStyle }: Pick<Settings, "mapStyle">) {
  const { ground, lot, park, water, road, marker } =
    MAP_STYLE_SWATCHES[mapStyle];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 120 80"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={120} height={80} fill={ground} />
      <Path d="M80 0h40v18L85 24z" fill={park} />
      <Path
        d="M0 18 82 6M0 54l120-19M12 0l14 80M48 0l14 80M64 0l14 80M102 22l10 58"
        stroke={lot}
        fill="none"
      />
      <Path
        d="M-4 74c34-14 62 8 128-16"
        stroke={water}
        strokeWidth={11}
        fill="none"
      />
      <Path
        d="M-2 38l124-20M30-2l14 84M80-2l14 84"
        stroke={road}
        strokeWidth={5}
        fill="none"
      />
      <Path
        d="M53 31h18a6 6 0 0 1 0 12h-6l-3 4-3-4h-6a6 6 0 0 1 0-12"
        fill={marker}
      />
    </Svg>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", gap: SPACE.md },
  option: { flex: 1, gap: 6 },
  frame: {
    aspectRatio: 1.5,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.accent },
  label: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
  },
}));
