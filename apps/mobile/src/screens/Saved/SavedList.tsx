import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { IconButton, NameDialog } from "../../components";
import { List } from "../../components/List";
import { useT } from "../../i18n";
import { useLayout } from "../../theme";

/** Room for the Undo bar under the last row. */
const END_PADDING = 96;

interface Props<Item> {
  items: Item[];
  nameOf: (item: Item) => string;
  renderRow: (item: Item, actions: ReactElement) => ReactElement;
  empty: ReactElement;
  onRename: (item: Item, name: string) => void;
  onDelete: (item: Item) => void;
}

/** Rows that can each be renamed and deleted. */
export function SavedList<Item extends { id: string }>({
  items,
  nameOf,
  renderRow,
  empty,
  onRename,
  onDelete,
}: Props<Item>) {
  const t = useT();
  const { gutter } = useLayout();
  const [renamed, setRenamed] = useState<Item | null>(null);

  function actionsOf(item: Item) {
    const name = nameOf(item);
    return (
      <>
        <IconButton
          icon={Pencil}
          size={18}
          color="muted"
          label={t("saved.renameNamed", { name })}
          onPress={() => setRenamed(item)}
        />
        <IconButton
          icon={Trash}
          size={18}
          color="muted"
          label={t("saved.deleteNamed", { name })}
          onPress={() => onDelete(item)}
        />
      </>
    );
  }

  return (
    <>
      <List
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderRow(item, actionsOf(item))}
        ListEmptyComponent={empty}
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingBottom: END_PADDING,
        }}
      />
      {renamed && (
        <NameDialog
          title={t("common.rename")}
          initialName={nameOf(renamed)}
          onSave={(name) => onRename(renamed, name)}
          onClose={() => setRenamed(null)}
        />
      )}
    </>
  );
}
