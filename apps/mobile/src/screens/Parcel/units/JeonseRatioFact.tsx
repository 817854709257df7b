import type { DealDto, JeonseRatio, UnitSize } from "@piljido/domain";
import { StyleSheet } from "react-native";
import { useRead } from "../../../api";
import {
  Card,
  Footnote,
  LedgerLine,
  ReadState,
  Text,
} from "../../../components";
import { DealRow } from "../../../components/deals";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { SPACE } from "../../../theme";
import { GrowingList } from "../GrowingList";
import { FoldingFact } from "./FoldingFact";

/** From here up, the trade speaks of a deposit at risk (깡통전세). */
const HIGH_RATIO_PCT = 80;

const isHigh = ({ pct }: JeonseRatio) => Math.round(pct) >= HIGH_RATIO_PCT;

export function JeonseRatioFact({
  pnu,
  size,
}: {
  pnu: string;
  size: UnitSize;
}) {
  const t = useT();
  const format = useFormat();
  const { propertyType: type, areaMin, areaMax } = size;
  const read = useRead("jeonseRatio", { pnu, type, areaMin, areaMax });
  const ratio = read.data?.ratio;

  function summary(): string {
    if (ratio)
      return dotted(
        isHigh(ratio) && t("parcel.ratio.highTag"),
        format.percent(ratio.pct),
      );
    if (read.failure) return t(`common.failure.${read.failure}`);
    return t(read.data ? "parcel.ratio.tooFew" : "common.loading");
  }
  const ink = ratio && (isHigh(ratio) ? "warning" : "text");

  return (
    <FoldingFact
      label={t("parcel.ratio.title")}
      value={summary()}
      color={ink ?? "muted"}
    >
      <ReadState read={read} banner={false}>
        {({ minimumDeals: minimum, months }) =>
          ratio ? (
            <Workings ratio={ratio} />
          ) : (
            <Footnote>{t("parcel.ratio.needs", { minimum, months })}</Footnote>
          )
        }
      </ReadState>
    </FoldingFact>
  );
}

function Workings({ ratio }: { ratio: JeonseRatio }) {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Card>
        {isHigh(ratio) && (
          <Text variant="captionStrong" color="warning">
            {t("parcel.ratio.high")}
          </Text>
        )}
        <LedgerLine
          label={t("parcel.ratio.jeonse")}
          value={format.money(ratio.jeonseWon)}
        />
        <LedgerLine
          label={t("parcel.ratio.sale")}
          value={format.money(ratio.saleWon)}
        />
        <LedgerLine
          label={t("parcel.ratio.period")}
          value={format.period(ratio.period)}
        />
      </Card>
      <Footnote>{t("parcel.ratio.caveat")}</Footnote>
      <DealsBehind title={t("parcel.ratio.salesBehind")} deals={ratio.sales} />
      <DealsBehind
        title={t("parcel.ratio.leasesBehind")}
        deals={ratio.leases}
      />
    </>
  );
}

function DealsBehind({ title, deals }: { title: string; deals: DealDto[] }) {
  const t = useT();
  return (
    <>
      <Text variant="captionStrong" color="secondary" style={styles.title}>
        {dotted(title, t("common.deals", { count: deals.length }))}
      </Text>
      <GrowingList items={deals} first={3}>
        {(deal) => <DealRow key={deal.id} deal={deal} />}
      </GrowingList>
    </>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACE.lg } });
