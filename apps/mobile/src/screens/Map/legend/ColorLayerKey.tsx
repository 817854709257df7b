import { AGE_BANDS, USE_CLASSES } from "@piljido/domain";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { FIXED_SPRITES } from "../../../../assets/map";
import { Text } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import {
  AGE_COLORS,
  LAND_PRICE_RAMP,
  SLOPE_RAMP,
  USE_COLORS,
  type ColorLayer,
} from "../../../map/ramps";
import { useTheme } from "../../../theme";
import { KeyList, Swatch, type KeyEntry } from "./KeyList";

/** Each tick stands in the middle of an equal share of the bar. */
function Ramp({ ticks, children }: { ticks: string[]; children: ReactNode }) {
  return (
    <View>
      <View style={styles.bar}>{children}</View>
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="tag"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.tick}
          >
            {tick}
          </Text>
        ))}
      </View>
    </View>
  );
}

function everySecondStop(ramp: [value: number, color: string][]): number[] {
  return ramp.filter((_, index) => index % 2 === 1).map(([value]) => value);
}

function LandPriceRamp() {
  const format = useFormat();
  const [first = "", second = "", ...rest] = LAND_PRICE_RAMP.map(
    ([, color]) => color,
  );
  return (
    <Ramp ticks={everySecondStop(LAND_PRICE_RAMP).map(format.shortMoney)}>
      <LinearGradient
        colors={[first, second, ...rest]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.share}
      />
    </Ramp>
  );
}

function SlopeRamp() {
  return (
    <Ramp ticks={everySecondStop(SLOPE_RAMP).map((degrees) => `${degrees}°`)}>
      {SLOPE_RAMP.map(([degrees, backgroundColor]) => (
        <View key={degrees} style={[styles.share, { backgroundColor }]} />
      ))}
    </Ramp>
  );
}

export function ColorLayerKey({ layer }: { layer: ColorLayer }) {
  const t = useT();
  const { colors } = useTheme();
  const entry = (label: string, color: string): KeyEntry => ({
    label,
    mark: <Swatch backgroundColor={color} />,
  });
  const classes = {
    landPrice: [],
    slope: [],
    age: AGE_BANDS.map((band) =>
      entry(t(`terms.ageBand.${band}`), AGE_COLORS[band]),
    ),
    use: USE_CLASSES.map((use) =>
      entry(t(`terms.useClass.${use}`), USE_COLORS[use]),
    ),
  };
  const hatch = (
    <Swatch borderWidth={1} borderColor={colors.muted}>
      <Image source={FIXED_SPRITES.hatch} style={styles.hatch} />
    </Swatch>
  );
  return (
    <>
      {layer === "landPrice" && <LandPriceRamp />}
      {layer === "slope" && <SlopeRamp />}
      <KeyList
        entries={[
          ...classes[layer],
          { label: t("layers.noData"), mark: hatch },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    height: 10,
    borderRadius: 3,
    overflow: "hidden",
  },
  share: { flex: 1 },
  ticks: { flexDirection: "row", marginTop: 2 },
  tick: { flex: 1, marginHorizontal: -4, fontSize: 10, letterSpacing: -0.4 },
  hatch: { width: 10, height: 10 },
});
