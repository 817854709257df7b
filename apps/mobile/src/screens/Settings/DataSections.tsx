import { localDate, type SourceDto } from "@piljido/domain";
import { openURL } from "expo-linking";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useRead } from "../../api";
import { FactRow, Icon, ListRow, ReadState, Section } from "../../components";
import { useFormat, useLanguage, useT } from "../../i18n";
import { showToast } from "../../stores/toast";
import { PlacedShare } from "./PlacedShare";

const COUNTED = ["deals", "parcels", "zones"] as const;

export function DataSections() {
  const t = useT();
  const format = useFormat();
  const read = useRead("meta", {});
  return (
    <Section title={t("settings.data")}>
      <ReadState read={read}>
        {({ updatedAt, newestContractDate, counts, sources }) => (
          <>
            <FactRow
              label={t("settings.lastUpdate")}
              value={
                updatedAt
                  ? format.fullDate(localDate(new Date(updatedAt)))
                  : t("settings.noData")
              }
            />
            {newestContractDate && (
              <FactRow
                label={t("settings.newestContract")}
                value={format.fullDate(newestContractDate)}
              />
            )}
            {COUNTED.map((name) => (
              <FactRow
                key={name}
                label={t(`settings.count.${name}`)}
                value={format.number(counts[name])}
              />
            ))}
            <PlacedShare counts={counts} />
            {sources.length > 0 && (
              <Section title={t("settings.sources")}>
                {sources.map((source) => (
                  <SourceRow key={source.id} source={source} />
                ))}
              </Section>
            )}
          </>
        )}
      </ReadState>
    </Section>
  );
}

function SourceRow({ source }: { source: SourceDto }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { name, publisher, url, dataDate, loadedOn } = source;
  const dated = t(dataDate ? "settings.dataOf" : "settings.loadedOn", {
    date: format.fullDate(dataDate ?? loadedOn),
  });
  const words = {
    title: name[language],
    subtitle: `${publisher[language]} · ${dated}`,
  };
  if (!url) return <ListRow {...words} />;
  return (
    <ListRow
      {...words}
      role="link"
      trailing={<Icon icon={ExternalLink} size={16} color="muted" />}
      onPress={() =>
        void openURL(url).catch(() => showToast(t("common.failure.refused")))
      }
    />
  );
}
