import { StyleSheet, View } from "react-native";
import { Card, Deferred, Screen, Section, Text } from "../../components";
import { useT } from "../../i18n";
import { SPACE, useLayout } from "../../theme";
import { CacheSection } from "./CacheSection";
import { DataSections } from "./DataSections";
import { Preferences } from "./Preferences";

const SMALL_PRINT = ["caution", "promise", "mapCredit"] as const;

export function SettingsScreen() {
  const t = useT();
  const { isRoomy } = useLayout();
  return (
    <Screen scroll title={t("common.tabs.SettingsTab")}>
      <View style={isRoomy && styles.columns}>
        <View style={isRoomy && styles.column}>
          <Preferences />
          <CacheSection />
          <Section title={t("settings.about")}>
            <Card style={styles.about}>
              <Text variant="bodyStrong">{t("settings.disclaimer")}</Text>
              {SMALL_PRINT.map((line) => (
                <Text key={line} variant="caption" color="secondary">
                  {t(`settings.${line}`)}
                </Text>
              ))}
            </Card>
          </Section>
        </View>
        <View style={isRoomy && styles.column}>
          <Deferred>
            <DataSections />
          </Deferred>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 48 },
  column: { flex: 1 },
  about: { gap: SPACE.sm },
});
