import X from "lucide-react-native/icons/x";
import { useRead } from "../../api";
import {
  BookmarkButton,
  Card,
  IconButton,
  ListRow,
  ReadState,
  ShareButton,
} from "../../components";
import { useT } from "../../i18n";

export function ParcelPanel({
  pnu,
  onClose,
}: {
  pnu: string;
  onClose: () => void;
}) {
  const t = useT();
  const read = useRead("parcel", { pnu });
  return (
    <Card style={{ position: "absolute", left: 0, right: 0, bottom: 0 }}>
      <IconButton icon={X} label={t("common.close")} onPress={onClose} />
      <ReadState read={read}>
        {(parcel) => (
          <ListRow
            title={parcel.lotLabel}
            actions={
              <>
                <BookmarkButton target={parcel} />
                <ShareButton target={parcel} />
              </>
            }
          />
        )}
      </ReadState>
    </Card>
  );
}
