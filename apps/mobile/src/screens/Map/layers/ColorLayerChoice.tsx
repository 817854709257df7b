import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text, Touchable } from "../../../components";
import { useT } from "../../../i18n";
import {
  AGE_COLORS,
  LAND_PRICE_RAMP,
  SLOPE_RAMP,
  USE_COLORS,
} from "../../../map/ramps";
import {
  updateSettings,
  useSettings,
  type Settings,
} from "../../../stores/settings";
import { RADIUS, SPACE, themedStyles, useTheme } from "../../../theme";

const SAMPLES: [layer: Settings["activeLayer"], colors: string[]][] = [
  ["none", []],
  [
    "landPrice",
    LAND_PRICE_RAMP.filter((_, index) => index % 2 === 1).map(
      ([, color]) => color,
    ),
  ],
  ["age", Object.values(AGE_COLORS)],
  ["use", Object.values(USE_COLORS)],
  ["slope", SLOPE_RAMP.slice(1).map(([, color]) => color)],
];

/** A block of five lots. */
const LOTS = [
  "M0 0H15L14 22L0 24Z",
  "M17 0H32V19.5L16 21.7Z",
  "M34 0H48V17.3L34 19.2Z",
  "M0 29L22 26L21 48H0Z",
  "M24 25.7L48 22.3V48H23Z",
];

export function ColorLayerChoice() {
  const t = useT();
  const styles = useStyles();
  const { colors } = useTheme();
  const chosen = useSettings((settings) => settings.activeLayer);
  return (
    <View role="radiogroup" aria-label={t("layers.colorBy")} style={styles.row}>
      {SAMPLES.map(([layer, sample]) => (
        <Touchable
          key={layer}
          role="radio"
          aria-checked={layer === chosen}
          style={styles.option}
          onPress={() => updateSettings({ activeLayer: layer })}
        >
          <View
            aria-hidden
            style={[styles.ring, layer === chosen && styles.chosen]}
          >
            <View style={styles.picture}>
              <Svg width={48} height={48}>
                {LOTS.map((lot, index) => (
                  <Path
                    key={lot}
                    d={lot}
                    fill={sample[index] ?? colors.hairline}
                  />
                ))}
              </Svg>
            </View>
          </View>
          <Text
            variant={layer === chosen ? "captionStrong" : "caption"}
            color={layer === chosen ? "text" : "secondary"}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {t(`layers.name.${layer}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", gap: SPACE.xs },
  option: { flex: 1, alignItems: "center", gap: SPACE.xs },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.button + 4,
    borderColor: colors.surface,
  },
  chosen: { borderColor: colors.primary },
  picture: { borderRadius: RADIUS.button, overflow: "hidden" },
}));
