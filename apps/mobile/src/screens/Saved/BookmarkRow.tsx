import type { ParcelDto, ZoneDto } from "@piljido/domain";
import LandPlot from "lucide-react-native/icons/land-plot";
import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect, type ReactNode } from "react";
import { ListRow, Text } from "../../components";
import { useTarget } from "../../hooks/useTarget";
import { useFormat, useT } from "../../i18n";
import { useOpen } from "../../navigation";
import type { Bookmark } from "../../storage/schemas";
import { updateBookmark } from "../../stores/bookmarks";
import { isParcel, labelOf, refOf } from "../../stores/target";
import { BookmarkNews } from "./BookmarkNews";

export function BookmarkRow({
  bookmark,
  actions,
}: {
  bookmark: Bookmark;
  actions: ReactNode;
}) {
  const { openParcel, openZone } = useOpen();
  const read = useTarget(bookmark);
  const target = read.data;
  const { id, label, targetType, targetId } = bookmark;

  // The server answers an earlier PNU or zone id with today's, and the bookmark follows it.
  const currentId = target && refOf(target).targetId;
  useEffect(() => {
    if (currentId && currentId !== targetId)
      updateBookmark(id, { targetId: currentId });
  }, [id, targetId, currentId]);

  return (
    <ListRow
      icon={targetType === "parcel" ? MapPin : LandPlot}
      title={label}
      subtitle={target && labelOf(target) !== label ? labelOf(target) : null}
      actions={actions}
      onPress={() =>
        targetType === "parcel" ? openParcel(targetId) : openZone(targetId)
      }
    >
      {target &&
        (isParcel(target) ? (
          <LatestDeal parcel={target} />
        ) : (
          <ZoneProgress zone={target} />
        ))}
      <BookmarkNews seen={bookmark.seen} read={read} />
    </ListRow>
  );
}

function LatestDeal({ parcel }: { parcel: ParcelDto }) {
  const t = useT();
  const format = useFormat();
  const live = parcel.history.deals.items.filter(
    (each) => each.status === "active" && !each.isShare,
  );
  const deal = live.find((each) => each.dealType === "sale") ?? live[0];
  if (!deal)
    return (
      <Text variant="caption" color="secondary">
        {parcel.address}
      </Text>
    );
  return (
    <Summary
      lead={format.shortDealPrice(deal)}
      rest={[
        t(`terms.propertyType.${deal.propertyType}`),
        format.month(deal.contractDate),
      ]}
    />
  );
}

function ZoneProgress({ zone }: { zone: ZoneDto }) {
  const t = useT();
  return (
    <Summary
      lead={
        zone.status === "active"
          ? t(`terms.stage.${zone.stage}`)
          : t(`terms.status.${zone.status}`)
      }
      rest={[t(`terms.projectType.${zone.projectType}`), zone.district]}
    />
  );
}

function Summary({ lead, rest }: { lead: string; rest: string[] }) {
  return (
    <Text variant="caption" color="secondary">
      <Text variant="captionStrong">{lead}</Text> · {rest.join(" · ")}
    </Text>
  );
}
