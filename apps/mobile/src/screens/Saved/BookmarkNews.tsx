import type { Read } from "../../api";
import { Tag, TagRow, Text } from "../../components";
import { useSnapshot } from "../../hooks/useSnapshot";
import { useT } from "../../i18n";
import type { Snapshot } from "../../storage/schemas";
import type { Target } from "../../stores/target";
import { changesBetween } from "./changes";

/** What has changed since the user last opened a bookmark. */
export function BookmarkNews({
  seen,
  read,
}: {
  seen: Snapshot | null;
  read: Read<Target>;
}) {
  const t = useT();
  const now = useSnapshot(read.data);
  const remark = (words: string) => (
    <Text variant="caption" color="muted">
      {words}
    </Text>
  );

  if (read.failure === "notFound") {
    return (
      <Text variant="caption" color="warning">
        {t("common.failure.notFound")}
      </Text>
    );
  }
  if (read.failure || !seen) return remark(t("saved.notChecked"));
  if (!now) return remark(t("saved.checking"));

  const { counts, stages, statuses } = changesBetween(seen, now);
  const moves = new Set([
    ...stages.map(
      ({ from, to }) =>
        `${t(`terms.stageShort.${from}`)} → ${t(`terms.stageShort.${to}`)}`,
    ),
    ...statuses.map(
      ({ from, to }) =>
        `${t(`terms.status.${from}`)} → ${t(`terms.status.${to}`)}`,
    ),
  ]);
  if (counts.length + moves.size === 0) {
    return remark(
      t(read.cachedAt === null ? "saved.noChange" : "saved.notChecked"),
    );
  }
  return (
    <TagRow>
      <Text variant="captionStrong" color="secondary">
        {t("saved.sinceLastLook")}
      </Text>
      {counts.map(([change, count]) => (
        <Tag
          key={change}
          tone={change === "dealsAdded" ? "primary" : "neutral"}
          label={t(`saved.${change}`, { count })}
        />
      ))}
      {[...moves].map((move) => (
        <Tag key={move} tone="info" label={move} />
      ))}
    </TagRow>
  );
}
