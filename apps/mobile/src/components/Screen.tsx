import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_MAX_WIDTH, SPACE, themedStyles, useLayout } from "../theme";
import { BackButton } from "./BackButton";
import { SampleDataLabel } from "./SampleDataLabel";
import { Text } from "./Text";

interface Props {
  /** An element takes the place of the heading. */
  title: ReactNode;
  subtitle?: string | null;
  /** A screen of the root stack: it has Back, and no tab bar under it. */
  back?: boolean;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** Buttons that stay at the bottom, in a row. */
  footer?: ReactNode;
  /** Scrolls and pads the children. Lists do both themselves, with `useLayout().gutter`. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  scroll,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter, isWide } = useLayout();
  const padded = [styles.column, { paddingHorizontal: gutter }];
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: back || isWide ? insets.bottom : 0,
    paddingLeft: back || !isWide ? insets.left : 0,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.fill, safeArea]}>
        <View style={[padded, styles.header]}>
          {back && <BackButton />}
          {typeof title === "string" ? (
            <>
              <View style={styles.fill}>
                <Text
                  role="heading"
                  variant={back ? "heading" : "title"}
                  numberOfLines={2}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="muted" numberOfLines={1}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <SampleDataLabel />
            </>
          ) : (
            <View style={styles.fill}>{title}</View>
          )}
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[padded, styles.scrolled]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footerRule}>
            <View style={[padded, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: CONTENT_MAX_WIDTH, alignSelf: "center" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: 56,
    paddingVertical: 6,
  },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -SPACE.sm,
  },
  scrolled: { paddingBottom: 40 },
  footerRule: { borderTopWidth: 1, borderColor: colors.hairline },
  footer: { flexDirection: "row", gap: SPACE.sm, paddingVertical: SPACE.md },
}));
