import type { JeonseRatio, UnitSize } from "@piljido/domain";
import { useRead } from "../../../api";
import {
  Card,
  Footnote,
  LedgerLine,
  ReadState,
  Text,
} from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { DealsBehind } from "./DealsBehind";
import { DepositBearings } from "./DepositBearings";
import { FoldingFact } from "./FoldingFact";
import { isHighRatio, mayBeHigh } from "./highRatio";
import { useDepositBearings } from "./useDepositBearings";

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
  const bearings = useDepositBearings(pnu, size, ratio === null);
  const { lease, prices = [] } = bearings.data ?? {};
  const warns = ratio
    ? isHighRatio(ratio.pct)
    : prices.some((price) => lease && mayBeHigh(lease, price));

  function summary(): string {
    if (ratio)
      return dotted(
        warns && t("parcel.ratio.highTag"),
        format.percent(ratio.pct),
      );
    if (warns) return t("parcel.ratio.mayBeHigh");
    if (read.failure) return t(`common.failure.${read.failure}`);
    return t(read.data ? "parcel.ratio.tooFew" : "common.loading");
  }
  const ink = ratio ? "text" : "muted";

  return (
    <FoldingFact
      label={t("parcel.ratio.title")}
      value={summary()}
      color={warns ? "warning" : ink}
    >
      <ReadState read={read} banner={false}>
        {({ minimumDeals: minimum, months }) =>
          ratio ? (
            <Workings ratio={ratio} />
          ) : (
            <>
              <Footnote>
                {t("parcel.ratio.needs", { minimum, months })}
              </Footnote>
              <ReadState read={bearings} banner={false}>
                {(found) => <DepositBearings {...found} />}
              </ReadState>
            </>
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
        {isHighRatio(ratio.pct) && (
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
