import CloudOff from "lucide-react-native/icons/cloud-off";
import { useSyncExternalStore } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { subscribeToMinutes } from "../hooks/clock";
import { useFormat, useT } from "../i18n";
import { SPACE, themedStyles } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  /** A read's `cachedAt`: null hides the banner. Left out, the banner shows without an age. */
  cachedAt?: number | null;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ cachedAt, style }: Props) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const age = useSyncExternalStore(subscribeToMinutes, () =>
    cachedAt ? format.ago(Date.now() - cachedAt) : null,
  );
  if (cachedAt === null) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon icon={CloudOff} size={15} color="warning" />
      <Text variant="captionStrong" color="warning">
        {t("common.offline")}
      </Text>
      {age && (
        <Text variant="caption" color="warning">
          {t("common.savedAgo", { age })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    backgroundColor: colors.warningTint,
  },
}));
