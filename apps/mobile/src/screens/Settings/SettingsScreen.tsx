import {
  Card,
  Screen,
  Section,
  SegmentedControl,
  Text,
} from "../../components";
import { useT } from "../../i18n";
import { updateSettings, useSettings } from "../../stores/settings";
import { SPACE } from "../../theme";
import { CacheSection } from "./CacheSection";
import { DataSections } from "./DataSections";
import { MapStylePicker } from "./MapStylePicker";

export function SettingsScreen() {
  const t = useT();
  const language = useSettings((settings) => settings.language);
  const areaUnit = useSettings((settings) => settings.areaUnit);
  return (
    <Screen scroll title={t("common.tabs.SettingsTab")}>
      <Section title={t("settings.mapStyle")}>
        <MapStylePicker />
      </Section>
      <Section title={t("settings.language")}>
        <SegmentedControl
          label={t("settings.language")}
          options={[
            { value: "device", label: t("settings.deviceLanguage") },
            { value: "ko", label: "한국어" },
            { value: "en", label: "English" },
          ]}
          value={language}
          onChange={(value) => updateSettings({ language: value })}
        />
      </Section>
      <Section title={t("settings.areaUnit")}>
        <SegmentedControl
          label={t("settings.areaUnit")}
          options={[
            { value: "m2", label: t("settings.unit.m2") },
            { value: "pyeong", label: t("settings.unit.pyeong") },
          ]}
          value={areaUnit}
          onChange={(value) => updateSettings({ areaUnit: value })}
        />
      </Section>
      <CacheSection />
      <Section title={t("settings.about")}>
        <Card style={{ gap: SPACE.sm }}>
          <Text variant="bodyStrong">{t("settings.disclaimer")}</Text>
          <Text variant="caption" color="secondary">
            {t("settings.caution")}
          </Text>
          <Text variant="caption" color="secondary">
            {t("settings.promise")}
          </Text>
        </Card>
      </Section>
      <DataSections />
      <Text variant="caption" color="muted" style={{ marginTop: SPACE.lg }}>
        {t("settings.mapCredit")}
      </Text>
    </Screen>
  );
}
