import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { RADIUS, SPACE, themedStyles } from "../theme";
import { Text } from "./Text";

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons, the main one last. */
  actions: ReactNode;
  /** Android's Back button and the Escape key. */
  onClose: () => void;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, message, children, actions, onClose }: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={styles.center}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.dialog}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            {children}
            <View style={styles.actions}>{actions}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xxl,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACE.sm,
    marginTop: SPACE.xs,
  },
}));
