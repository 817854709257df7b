import type { SearchItem, ThemeCaseDto } from "@piljido/domain";
import { useMemo, useState } from "react";
import { usePagedRead } from "../../api";
import {
  ChipRow,
  ListEnd,
  OfflineBanner,
  Screen,
  Section,
  Text,
} from "../../components";
import { List } from "../../components/List";
import { useT } from "../../i18n";
import { SPACE, useLayout } from "../../theme";
import { CaseFilters, countOf, type CaseChoice } from "./CaseFilters";
import { CaseRow } from "./CaseRow";
import { ExportCasesButton } from "./ExportCasesButton";
import { OverlaysLink } from "./OverlaysLink";
import { RegionChip } from "./RegionChip";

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
  const [place, setPlace] = useState<SearchItem | null>(null);
  const region = place?.region;
  const read = usePagedRead("themeCases", { ...choice, region });
  // From the unfiltered list, so that the chips stay while another choice loads.
  const years = usePagedRead("themeCases", { region }).data?.years ?? [];
  const entries = useMemo(() => byYear(read.items), [read.items]);

  function choosePlace(next: SearchItem | null) {
    setPlace(next);
    // The new place may have no chip for the year.
    choose({ kind: choice.kind });
  }

  return (
    <Screen
      title={t("common.tabs.ThemesTab")}
      actions={
        read.items.length > 0 && (
          <ExportCasesButton
            query={{ ...choice, region }}
            place={place?.title}
          />
        )
      }
    >
      <OfflineBanner cachedAt={read.cachedAt} />
      <List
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
        onEndReached={read.loadMore}
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingBottom: SPACE.xxl,
        }}
        ListHeaderComponent={
          <>
            <OverlaysLink />
            <Section title={t("themes.cases")} note={t("themes.rule")}>
              <ChipRow wrap>
                <RegionChip value={place} onChange={choosePlace} />
              </ChipRow>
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
