import type { ThemeCaseDto } from "@piljido/domain";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { usePagedRead } from "../../api";
import {
  ListEnd,
  OfflineBanner,
  Screen,
  Section,
  Text,
} from "../../components";
import { useT } from "../../i18n";
import { SPACE, useLayout } from "../../theme";
import { CaseFilters, countOf, type CaseChoice } from "./CaseFilters";
import { CaseRow } from "./CaseRow";
import { OverlaysLink } from "./OverlaysLink";

/** A year's heading, or a case. */
type Entry = number | ThemeCaseDto;

function byYear(cases: ThemeCaseDto[]): Entry[] {
  return cases.flatMap((each, index) =>
    each.saleYear === cases[index - 1]?.saleYear
      ? [each]
      : [each.saleYear, each],
  );
}

export function ThemesScreen() {
  const t = useT();
  const { gutter } = useLayout();
  const [choice, choose] = useState<CaseChoice>({});
  const read = usePagedRead("themeCases", choice);
  // From the unfiltered list, so that the chips stay while another choice loads.
  const years = usePagedRead("themeCases", {}).data?.years ?? [];
  const entries = useMemo(() => byYear(read.items), [read.items]);

  return (
    <Screen title={t("common.tabs.ThemesTab")}>
      <OfflineBanner cachedAt={read.cachedAt} />
      <FlashList
        data={entries}
        getItemType={(entry) => typeof entry}
        keyExtractor={(entry) =>
          typeof entry === "number" ? `year ${entry}` : entry.id
        }
        renderItem={({ item }) =>
          typeof item === "number" ? (
            <Section
              title={t("themes.soldIn", { year: item })}
              trailing={
                <Text variant="caption" color="muted">
                  {t("themes.count", {
                    count: countOf(read.data?.years ?? [], {
                      ...choice,
                      year: item,
                    }),
                  })}
                </Text>
              }
            />
          ) : (
            <CaseRow themeCase={item} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={read.loadMore}
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingBottom: SPACE.xxl,
        }}
        ListHeaderComponent={
          <>
            <OverlaysLink />
            <Section title={t("themes.cases")} note={t("themes.rule")}>
              {years.length > 0 && (
                <CaseFilters years={years} choice={choice} onChange={choose} />
              )}
            </Section>
          </>
        }
        ListFooterComponent={
          <ListEnd
            read={read}
            empty={{ title: t("themes.none"), message: t("themes.noneAdvice") }}
          />
        }
      />
    </Screen>
  );
}
