import LandPlot from "lucide-react-native/icons/land-plot";
import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect, type ReactNode } from "react";
import { ListRow } from "../../components";
import { useTarget } from "../../hooks/useTarget";
import { useFormat, useT } from "../../i18n";
import { useOpen } from "../../navigation";
import type { Bookmark } from "../../storage/schemas";
import { updateBookmark } from "../../stores/bookmarks";
import { isParcel, labelOf, refOf, type Target } from "../../stores/target";
import { BookmarkNews } from "./BookmarkNews";

export function BookmarkRow({
  bookmark,
  actions,
}: {
  bookmark: Bookmark;
  actions: ReactNode;
}) {
  const t = useT();
  const format = useFormat();
  const { openParcel, openZone } = useOpen();
  const read = useTarget(bookmark);
  const { id, label, targetType, targetId } = bookmark;

  // The server answers an earlier PNU or zone id with today's, and the bookmark follows it.
  const currentId = read.data && refOf(read.data).targetId;
  useEffect(() => {
    if (currentId && currentId !== targetId)
      updateBookmark(id, { targetId: currentId });
  }, [id, targetId, currentId]);

  function factsOf(target: Target): string[] {
    if (!isParcel(target)) {
      const progress =
        target.status === "active"
          ? t(`terms.stageShort.${target.stage}`)
          : t(`terms.status.${target.status}`);
      return [
        target.district,
        t(`terms.projectType.${target.projectType}`),
        progress,
      ];
    }
    const deal = target.history.deals.items.find(
      (each) => each.status === "active" && !each.isShare,
    );
    if (!deal) return [target.address];
    return [
      t(`terms.propertyType.${deal.propertyType}`),
      format.shortDealPrice(deal),
      format.month(deal.contractDate),
    ];
  }

  const facts = read.data
    ? [labelOf(read.data), ...factsOf(read.data)]
    : [t(`saved.targetType.${targetType}`)];
  return (
    <ListRow
      icon={targetType === "parcel" ? MapPin : LandPlot}
      title={label}
      subtitle={facts.filter((fact) => fact !== label).join(" · ")}
      actions={actions}
      onPress={() =>
        targetType === "parcel" ? openParcel(targetId) : openZone(targetId)
      }
    >
      <BookmarkNews seen={bookmark.seen} read={read} />
    </ListRow>
  );
}
