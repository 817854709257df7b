import { LIMITS } from "@piljido/domain";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { usePagedRead } from "../../api";
import { EmptyState, Text, TextField } from "../../components";
import { useDebounced } from "../../hooks/useDebounced";
import { useFilters, zoneFilterOf } from "../../stores/filters";
import { SPACE } from "../../theme";
import { PagedList } from "../../components/PagedList";
import { useWording } from "../../i18n/wording";
import { ListHead } from "./ListHead";
import { ROW_FIGURES } from "./rowFigures";
import { ZoneRow } from "./ZoneRow";
import type { ZoneChoice } from "./ZoneSplit";

const TYPING_PAUSE_MS = 250;

export function AllZones({ choice }: { choice: ZoneChoice }) {
  const wording = useWording();
  const { t } = wording;
  const filters = useFilters((state) => state.filters);
  const [text, setText] = useState("");
  const q = useDebounced(text.normalize().trim(), TYPING_PAUSE_MS);
  const read = usePagedRead(
    "zones",
    { ...zoneFilterOf(filters), q },
    { keepPrevious: true },
  );

  return (
    <PagedList
      read={read}
      keyOf={(zone) => zone.id}
      renderRow={(zone) => (
        <ZoneRow
          zone={zone}
          figure={ROW_FIGURES.investment(zone, wording)}
          choice={choice}
        />
      )}
      header={
        <>
          <TextField
            label={t("zones.all.find")}
            placeholder={t("zones.all.example")}
            value={text}
            onChangeText={setText}
            maxLength={LIMITS.queryLength}
            autoCorrect={false}
            returnKeyType="search"
            style={{ marginVertical: SPACE.xs }}
          />
          <ListHead
            title={read.data && t("zones.zones", { count: read.data.total })}
          />
          <Text variant="caption" color="muted">
            {t("zones.all.order")}
          </Text>
        </>
      }
      empty={
        <EmptyState
          icon={SearchX}
          title={t("zones.all.none")}
          message={t("zones.all.noneAdvice")}
        />
      }
    />
  );
}
