import LandPlot from "lucide-react-native/icons/land-plot";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { EmptyState } from "../../components";
import { useT } from "../../i18n";
import { useOpen } from "../../navigation";
import { themedStyles, useLayout } from "../../theme";
import { ZonePane } from "../ZoneDetail/ZonePane";

/** Any narrower, and the sidebar and the list leave the detail less than a small phone's width. */
const SPLIT_DP = 740;

export interface ZoneChoice {
  /** The zone that is open beside the list. */
  openId: string | null;
  open: (zoneId: string) => void;
}

/** Opens a list's zones beside it where there is room, and on a screen of their own elsewhere. */
export function ZoneSplit({
  children,
}: {
  children: (choice: ZoneChoice) => ReactNode;
}) {
  const t = useT();
  const styles = useStyles();
  const { sidePanelWidth } = useLayout();
  const { openZone } = useOpen();
  const isSplit = useWindowDimensions().width >= SPLIT_DP;
  const [openId, open] = useState<string | null>(null);

  return (
    <View style={[styles.split, isSplit && styles.ruled]}>
      <View style={isSplit ? { width: sidePanelWidth } : styles.whole}>
        {children(
          isSplit ? { openId, open } : { openId: null, open: openZone },
        )}
      </View>
      {isSplit && (
        <View style={styles.detail}>
          {openId ? (
            <ZonePane key={openId} id={openId} />
          ) : (
            <EmptyState
              icon={LandPlot}
              title={t("zones.choose")}
              message={t("zones.chooseAdvice")}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  split: { flex: 1, flexDirection: "row" },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  whole: { flex: 1 },
  detail: {
    flex: 1,
    justifyContent: "center",
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
}));
