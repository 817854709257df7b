import type { ReactNode } from "react";
import { Tag, TagRow } from "..";
import { useT } from "../../i18n";
import { ZONE_COLORS } from "../../theme/zoneColors";
import { useTheme } from "../../theme";
import { statusOf, typesOf, type ListedZone } from "./zoneWords";

export function ZoneTags({
  zone,
  children,
}: {
  zone: ListedZone;
  children?: ReactNode;
}) {
  const t = useT();
  const { scheme } = useTheme();
  const status = statusOf(zone, t);
  return (
    <TagRow>
      {typesOf(zone).map((type) => (
        <Tag
          key={type}
          label={t(`terms.projectType.${type}`)}
          dotColor={ZONE_COLORS[scheme][type]}
        />
      ))}
      <Tag tone="info" label={t(`terms.stageShort.${zone.stage}`)} />
      {status && <Tag tone="warning" label={status} />}
      {children}
    </TagRow>
  );
}
