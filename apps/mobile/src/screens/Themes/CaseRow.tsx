import { pricePerPyeong, type ThemeCaseDto } from "@piljido/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";
import { View } from "react-native";
import {
  Card,
  Icon,
  LedgerLine,
  Tag,
  TagRow,
  Text,
  Touchable,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import { useOpen } from "../../navigation";
import { SPACE, themedStyles, useLayout } from "../../theme";

interface Props {
  themeCase: ThemeCaseDto;
}

export const CaseRow = memo(function CaseRow({ themeCase }: Props) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { isRoomy } = useLayout();
  const { openParcel } = useOpen();
  const { kind, landAreaM2, holdingMonths } = themeCase;

  return (
    <Touchable
      testID="case-row"
      onPress={() => openParcel(themeCase.pnu)}
      style={[styles.row, isRoomy && styles.sideBySide]}
    >
      <View style={[styles.head, isRoomy && styles.fill]}>
        <View style={[styles.fill, styles.titles]}>
          <TagRow>
            <Text variant="bodyStrong" style={styles.lot}>
              {themeCase.lotLabel}
            </Text>
            <Tag
              label={t(`terms.caseKind.${kind}`)}
              tone={kind === "exit" ? "danger" : "info"}
            />
            <Tag
              label={
                holdingMonths < 1
                  ? t("themes.heldBriefly")
                  : t("themes.held", {
                      duration: format.duration(holdingMonths),
                    })
              }
            />
          </TagRow>
          <Text variant="caption" color="muted">
            {dotted(
              themeCase.district,
              t(`terms.propertyType.${themeCase.propertyType}`),
              landAreaM2 !== null &&
                `${t("parcel.basisShort.landArea")} ${format.shortArea(landAreaM2)}`,
            )}
          </Text>
          {landAreaM2 ? (
            <Text variant="caption" color="muted">
              {t("parcel.perPyeongBy.landArea")}{" "}
              <Text variant="captionStrong">
                {[themeCase.purchaseWon, themeCase.saleWon]
                  .map((won) =>
                    format.perPyeongAmount(pricePerPyeong(won, landAreaM2)),
                  )
                  .join(" → ")}
              </Text>
            </Text>
          ) : null}
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </View>
      <Card style={[styles.ledger, isRoomy && styles.fill]}>
        <Ledger themeCase={themeCase} />
      </Card>
    </Touchable>
  );
});

function Ledger({ themeCase }: Props) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { purchaseWon, buildCostWon, profitWon, rebuild } = themeCase;
  const ink = profitWon < 0 ? "fall" : "rise";
  return (
    <>
      <LedgerLine
        label={dotted(
          t("themes.purchase"),
          format.month(themeCase.purchaseDate),
        )}
        value={format.money(purchaseWon)}
      />
      {rebuild ? (
        <LedgerLine
          label={t("themes.construction")}
          value={format.money(buildCostWon)}
        />
      ) : (
        <LedgerLine
          label={t("themes.noConstruction")}
          value={t("themes.noRebuild")}
          muted
        />
      )}
      <LedgerLine
        label={dotted(t("themes.sale"), format.month(themeCase.saleDate))}
        value={format.money(themeCase.saleWon)}
      />
      <View style={styles.result}>
        <Text variant="captionStrong">
          {t("themes.profit")}
          {"  "}
          <Text variant="captionStrong" color={ink}>
            {format.signedPercent(
              (100 * profitWon) / (purchaseWon + buildCostWon),
            )}
          </Text>
        </Text>
        <Text
          variant="bodyStrong"
          color={ink}
          align="right"
          style={styles.profit}
        >
          {format.signedMoney(profitWon)}
        </Text>
      </View>
      {rebuild && (
        <Text variant="caption" color="muted">
          {t("themes.rebuild", {
            year: rebuild.year,
            area: format.m2(rebuild.floorAreaM2),
            rate: format.perM2(rebuild.wonPerM2),
          })}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.lg,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  sideBySide: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACE.xxl,
  },
  fill: { flex: 1 },
  head: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  titles: { gap: 2 },
  lot: { flexShrink: 1, marginRight: 2 },
  ledger: { padding: SPACE.md },
  result: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    marginTop: 2,
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  profit: { flexGrow: 1 },
}));
