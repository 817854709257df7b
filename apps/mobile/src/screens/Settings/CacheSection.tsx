import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useReader } from "../../api";
import { Button, Section, Text } from "../../components";
import { useFormat, useT } from "../../i18n";
import { cachedBytes, clearCache } from "../../offline/cache";
import { showToast } from "../../stores/toast";

export function CacheSection() {
  const t = useT();
  const format = useFormat();
  const { queryClient } = useReader();
  const [bytes, setBytes] = useState<number | null>(null);
  useFocusEffect(
    useCallback(
      () => void cachedBytes().then(setBytes, () => setBytes(null)),
      [],
    ),
  );

  async function clear() {
    await clearCache();
    queryClient.removeQueries({ type: "inactive", fetchStatus: "idle" });
    setBytes(0);
    showToast(t("settings.cacheCleared"));
  }

  return (
    <Section
      title={t("settings.offline")}
      note={
        bytes === null
          ? undefined
          : t("settings.cacheSize", { size: format.number(bytes / 1e6, 2) })
      }
      trailing={
        <Button
          variant="secondary"
          label={t("settings.clearCache")}
          onPress={() =>
            void clear().catch(() => showToast(t("settings.cacheNotCleared")))
          }
        />
      }
    >
      <Text variant="caption" color="secondary">
        {t("settings.offlineNote")}
      </Text>
    </Section>
  );
}
