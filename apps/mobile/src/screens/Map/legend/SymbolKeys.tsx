import { PROJECT_TYPES } from "@piljido/domain";
import { Text } from "../../../components";
import { useT } from "../../../i18n";
import { PALETTES } from "../../../map/palette";
import { ZONE_COLORS } from "../../../theme/zoneColors";
import { useSettings } from "../../../stores/settings";
import { ThemePin } from "../layers/ThemePin";
import { useMapState } from "../mapState";
import { KeyList, Swatch } from "./KeyList";

function useMapPalette() {
  const style = useSettings((settings) => settings.mapStyle);
  const lacksImagery = useMapState(({ status }) => status?.lacksImagery);
  return PALETTES[lacksImagery ? "light" : style];
}

export function PriceKey() {
  const t = useT();
  const { price, fresh, muted } = useMapPalette();
  return (
    <KeyList
      entries={[
        {
          label: t("layers.latestDeal"),
          mark: <Swatch backgroundColor={price} />,
        },
        {
          label: t("layers.newToday"),
          mark: <Swatch backgroundColor={fresh} />,
        },
        {
          label: t("layers.otherDeals"),
          mark: (
            <Swatch backgroundColor={price} width={6} height={6} margin={3} />
          ),
        },
        {
          label: t("layers.canceledOrShare"),
          mark: <Swatch backgroundColor={muted} />,
        },
      ]}
    />
  );
}

export function ZoneKey() {
  const t = useT();
  const colors = ZONE_COLORS[useMapPalette().scheme];
  return (
    <>
      <KeyList
        entries={PROJECT_TYPES.map((type) => ({
          label: t(`terms.projectType.${type}`),
          mark: (
            <Swatch
              backgroundColor={`${colors[type]}55`}
              borderColor={colors[type]}
              borderWidth={1.5}
            />
          ),
        }))}
      />
      <Text variant="tag" color="muted">
        {t("layers.badges")}
      </Text>
    </>
  );
}

export function ThemeKey() {
  const t = useT();
  const themes = useSettings((settings) => settings.themeOverlays);
  if (themes.length === 0) return null;
  return (
    <KeyList
      entries={themes.map((theme) => ({
        label: t(`terms.theme.${theme}`),
        mark: <ThemePin theme={theme} size={20} />,
      }))}
    />
  );
}
