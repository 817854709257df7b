import { useRead } from "../../api";
import { Text } from "../../components";
import { useT } from "../../i18n";
import { zoneFilterOf, type Filters } from "../../stores/filters";
import type { Problem } from "./draft";

export function MatchCount({
  filters,
  problem,
}: {
  filters: Filters;
  problem: Problem | undefined;
}) {
  const t = useT();
  const { data, failure } = useRead(
    "zones",
    problem ? null : { ...zoneFilterOf(filters), limit: 1 },
    { keepPrevious: true },
  );

  function words(): string {
    // Said here too, since the keyboard may cover the line under the field.
    if (problem)
      return `${t(`filters.bound.${problem.bound}`)}: ${t(`filters.problem.${problem.kind}`, { max: problem.max })}`;
    if (data) return t("filters.matches", { count: data.total });
    return t(failure ? "filters.countFailed" : "filters.counting");
  }

  return (
    <Text
      role="status"
      aria-live="polite"
      variant="captionStrong"
      color={problem ? "danger" : "text"}
      align="center"
    >
      {words()}
    </Text>
  );
}
