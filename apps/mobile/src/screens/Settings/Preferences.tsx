import { Section, SegmentedControl } from "../../components";
import { useT } from "../../i18n";
import { updateSettings, useSettings } from "../../stores/settings";
import { MapStylePicker } from "./MapStylePicker";

export function Preferences() {
  const t = useT();
  const language = useSettings((settings) => settings.language);
  const areaUnit = useSettings((settings) => settings.areaUnit);
  return (
    <>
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
    </>
  );
}
