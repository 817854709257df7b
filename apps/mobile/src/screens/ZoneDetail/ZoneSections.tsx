import type { ZoneDto } from "@piljido/domain";
import { memo } from "react";
import { ScrollView, View } from "react-native";
import { Deferred, TabStrip } from "../../components";
import { useT } from "../../i18n";
import { SPACE, useLayout } from "../../theme";
import { Analysis } from "./sections/Analysis";
import { Deals } from "./sections/Deals";
import { Entitlement } from "./sections/Entitlement";
import { Overview } from "./sections/Overview";
import { Prices } from "./sections/Prices";
import { Progress } from "./sections/Progress";
import { Regulations } from "./sections/Regulations";
import { Sources } from "./sections/Sources";
import { Summary } from "./sections/Summary";
import { Supply } from "./sections/Supply";
import { useSectionJump } from "./useSectionJump";

const SECTIONS_IN_SIGHT = 2;

/** Memoised, since scrolling past a section redraws the tabs. */
const SECTIONS = [
  { name: "summary", Body: memo(Summary) },
  { name: "prices", Body: memo(Prices) },
  { name: "deals", Body: memo(Deals) },
  { name: "progress", Body: memo(Progress) },
  { name: "overview", Body: memo(Overview) },
  { name: "supply", Body: memo(Supply) },
  { name: "analysis", Body: memo(Analysis) },
  { name: "entitlement", Body: memo(Entitlement) },
  { name: "regulations", Body: memo(Regulations) },
  { name: "sources", Body: memo(Sources) },
] as const;

function sectionsOf({ dealCounts, entitlement, sources }: ZoneDto) {
  const absent = [
    !dealCounts && "prices",
    !entitlement && "entitlement",
    sources.length === 0 && "sources",
  ];
  return SECTIONS.filter(({ name }) => !absent.includes(name));
}

export function ZoneSections({ zone }: { zone: ZoneDto }) {
  const t = useT();
  const { gutter } = useLayout();
  const sections = sectionsOf(zone);
  const names = sections.map(({ name }) => name);
  const { scroller, current, measure, jumpTo, onScroll } = useSectionJump(
    names,
    "summary",
  );
  return (
    <>
      <TabStrip
        label={t("zones.jumpTo")}
        options={names.map((value) => ({
          value,
          label: t(`zones.section.${value}`),
        }))}
        value={current}
        onChange={jumpTo}
        inset={gutter}
      />
      <ScrollView
        ref={scroller}
        onScroll={onScroll}
        scrollEventThrottle={50}
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingBottom: SPACE.xxl,
        }}
      >
        {sections.map(({ name, Body }, index) => (
          <View key={name} onLayout={measure(name)}>
            {index < SECTIONS_IN_SIGHT ? (
              <Body zone={zone} />
            ) : (
              <Deferred>
                <Body zone={zone} />
              </Deferred>
            )}
          </View>
        ))}
      </ScrollView>
    </>
  );
}
