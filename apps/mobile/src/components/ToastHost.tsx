import { useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideToast, useToast } from "../stores/toast";
import { FLOATING, RADIUS, SPACE, themedStyles } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SHOWN_MS = 5_000;
/** Clears the tab bar and a screen's footer. */
const LIFT = 80;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.host, { bottom: insets.bottom + LIFT }]}
    >
      {toast && (
        <View style={[styles.toast, !action && styles.untouchable]}>
          <Text color="onNavy" style={styles.message}>
            {toast.message}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="bodyStrong" color="onNavyMuted">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    ...FLOATING,
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: 440,
    borderRadius: RADIUS.card,
    backgroundColor: colors.navy,
  },
  untouchable: { pointerEvents: "none" },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: 13 },
  action: { justifyContent: "center", paddingHorizontal: SPACE.lg },
}));
