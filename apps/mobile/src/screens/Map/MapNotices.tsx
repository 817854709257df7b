import { MIN_ZOOM } from "@piljido/domain";
import { ActivityIndicator, View } from "react-native";
import { useIsOffline, useRead } from "../../api";
import {
  OfflineBanner,
  SampleDataLabel,
  Text,
  Touchable,
} from "../../components";
import { useDebounced } from "../../hooks/useDebounced";
import { useT } from "../../i18n";
import { CAPITAL } from "../../map/camera";
import { dealFilterOf, useFilters } from "../../stores/filters";
import { requestCamera } from "../../stores/mapSelection";
import { useSettings } from "../../stores/settings";
import { RADIUS, SPACE, themedStyles, useTheme } from "../../theme";
import { useFirstView } from "./firstView";
import { moveCamera, retryMap, useMapState } from "./mapState";
import { RAISED } from "./raised";

const SLOW_MS = 600;

interface Notice {
  message: string;
  action?: string;
  onPress?: () => void;
}

function zoomToDeals(): void {
  const { viewport } = useMapState.getState();
  if (viewport) moveCamera({ center: viewport.center, zoom: CAPITAL.zoom });
}

/** The one thing that most needs saying about the view. */
function useNotice(hasPanel: boolean): Notice | null {
  const t = useT();
  const status = useMapState((state) => state.status);
  const isFarOut = useMapState(
    ({ viewport }) => viewport !== null && viewport.zoom < MIN_ZOOM.markers,
  );
  const redevMode = useSettings((settings) => settings.redevMode);
  const isFiltered = useFilters(({ filters }) =>
    Object.values(dealFilterOf(filters)).flat().some(Boolean),
  );
  const center = useRead("meta", {}).data?.busiestPlace ?? null;
  useFirstView(status?.lacksParcels ?? false, center);

  if (status?.hasFailed)
    return {
      message: t("map.notice.failed"),
      action: t("common.retry"),
      onPress: retryMap,
    };
  // A panel zooms out to show its pins, which the hint would cover.
  if (isFarOut)
    return hasPanel
      ? null
      : { message: t("map.notice.zoomIn"), onPress: zoomToDeals };
  if (status?.lacksParcels) {
    return {
      message: t("map.notice.noParcels"),
      ...(center && {
        action: t("map.notice.goToDeals"),
        onPress: () => requestCamera({ center, zoom: CAPITAL.zoom }),
      }),
    };
  }
  if (status?.lacksDeals && isFiltered)
    return { message: t("map.notice.noMatches") };
  if (status?.lacksDeals && redevMode)
    return { message: t("map.notice.noZoneDeals") };
  if (status?.lacksThemes) return { message: t("map.notice.noThemes") };
  return status?.lacksImagery ? { message: t("map.notice.noImagery") } : null;
}

function NoticePill({ message, action, onPress }: Notice) {
  const styles = useStyles();
  const pill = (
    <View aria-live="polite" style={styles.pill}>
      <Text variant="captionStrong">{message}</Text>
      {action && (
        <Text variant="captionStrong" color="accent">
          {action}
        </Text>
      )}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{pill}</Touchable> : pill;
}

export function MapNotices({ hasPanel }: { hasPanel: boolean }) {
  const t = useT();
  const styles = useStyles();
  const { colors } = useTheme();
  const notice = useNotice(hasPanel);
  const isOffline = useIsOffline();
  const fetchedAt = useMapState(({ status }) => status?.fetchedAt);
  const isLoading = useMapState(({ status }) => status?.isLoading);
  const isSlow = useDebounced(isLoading, SLOW_MS) && isLoading;
  return (
    <View style={styles.column}>
      <SampleDataLabel />
      {isOffline && !hasPanel && (
        <OfflineBanner cachedAt={fetchedAt} style={styles.offline} />
      )}
      {notice && (
        <View style={styles.fitted}>
          <NoticePill {...notice} />
        </View>
      )}
      {isSlow && (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.primary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: {
    flex: 1,
    alignItems: "flex-start",
    gap: 6,
    pointerEvents: "box-none",
  },
  fitted: { maxWidth: "100%" },
  offline: { ...RAISED, maxWidth: "100%", borderRadius: RADIUS.sheet },
  pill: {
    ...RAISED,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.tint,
  },

  spinner: {
    ...RAISED,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
