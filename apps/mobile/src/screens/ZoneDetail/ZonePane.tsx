import { View } from "react-native";
import { useRead } from "../../api";
import { ReadState, Text } from "../../components";
import { SPACE, themedStyles } from "../../theme";
import { addressOf } from "../../components/zones/zoneWords";
import { KeepActions, MainActions } from "./ZoneActions";
import { ZoneSections } from "./ZoneSections";

/** The zone detail as it opens beside a list. */
export function ZonePane({ id }: { id: string }) {
  const styles = useStyles();
  return (
    <ReadState read={useRead("zone", { id })}>
      {(zone) => (
        <>
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="heading" role="heading">
                {zone.name}
              </Text>
              <Text variant="caption" color="muted">
                {addressOf(zone)}
              </Text>
            </View>
            <KeepActions zone={zone} />
          </View>
          <ZoneSections zone={zone} />
          <View style={styles.footer}>
            <MainActions zone={zone} />
          </View>
        </>
      )}
    </ReadState>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACE.md,
    paddingLeft: SPACE.xxl,
    paddingRight: SPACE.lg,
  },
  titles: { flex: 1 },
  footer: {
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
