import { LIMITS, type SearchItem } from "@piljido/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Chip,
  Dialog,
  Footnote,
  ListRow,
  ReadState,
  TextField,
} from "../../components";
import { useSearch } from "../../hooks/useSearch";
import { useT } from "../../i18n";

interface Props {
  /** Null stands for everywhere. */
  value: SearchItem | null;
  onChange: (value: SearchItem | null) => void;
}

export function RegionChip({ value, onChange }: Props) {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  function choose(region: SearchItem | null) {
    onChange(region);
    close();
  }

  return (
    <>
      <Chip
        icon={MapPin}
        label={value?.title ?? t("themes.region.all")}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t("themes.region.choose")}
          onClose={close}
          actions={
            <>
              {value && (
                <Button
                  variant="plain"
                  label={t("themes.region.all")}
                  onPress={() => choose(null)}
                />
              )}
              <Button
                variant="secondary"
                label={t("common.close")}
                onPress={close}
              />
            </>
          }
        >
          <RegionSearch onChoose={choose} />
        </Dialog>
      )}
    </>
  );
}

function RegionSearch({ onChoose }: { onChoose: Props["onChange"] }) {
  const t = useT();
  const [text, setText] = useState("");
  const { query, read } = useSearch(text);
  return (
    <View style={styles.search}>
      <TextField
        autoFocus
        autoCorrect={false}
        label={t("themes.region.name")}
        placeholder="강남구, 논현동"
        maxLength={LIMITS.queryLength}
        value={text}
        onChangeText={setText}
      />
      {query !== "" && (
        <ReadState read={read}>
          {({ groups }) => {
            const regions = groups
              .flatMap(({ items }) => items)
              .filter(({ region }) => region);
            return regions.length === 0 ? (
              <Footnote>{t("search.none", { query })}</Footnote>
            ) : (
              regions.map((region) => (
                <ListRow
                  key={region.id}
                  title={region.title}
                  subtitle={region.subtitle}
                  onPress={() => onChoose(region)}
                />
              ))
            );
          }}
        </ReadState>
      )}
    </View>
  );
}

// Room for two results, so that the field stays put as they come and go.
const styles = StyleSheet.create({ search: { minHeight: 210 } });
