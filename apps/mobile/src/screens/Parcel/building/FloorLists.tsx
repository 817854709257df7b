import type { BuildingFloor, Tenant } from "@piljido/domain";
import { View } from "react-native";
import { Section, Text } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { useRegisterWord } from "../../../i18n/registerWords";
import { SPACE, themedStyles } from "../../../theme";
import { GrowingList } from "../GrowingList";

const FIRST_ROWS = 15;

export function Floors({ floors }: { floors: BuildingFloor[] }) {
  const t = useT();
  const format = useFormat();
  const word = useRegisterWord();
  return (
    <Section
      title={t("parcel.building.floors")}
      note={floors.length > 0 ? undefined : t("parcel.building.noFloors")}
    >
      <GrowingList items={floors} first={FIRST_ROWS}>
        {({ floor, isRooftop, use, areaM2 }, index) => (
          <FloorLine
            key={index}
            floor={
              isRooftop ? t("parcel.building.rooftop") : format.floor(floor)
            }
            name={word(use) ?? t("common.notDisclosed")}
            detail={areaM2 === null ? null : format.shortArea(areaM2)}
          />
        )}
      </GrowingList>
    </Section>
  );
}

export function Tenants({
  title,
  tenants,
}: {
  title: string;
  tenants: Tenant[];
}) {
  const t = useT();
  const format = useFormat();
  const word = useRegisterWord();
  return (
    <Section
      title={title}
      note={tenants.length > 0 ? undefined : t("parcel.building.noTenants")}
    >
      <GrowingList items={tenants} first={FIRST_ROWS}>
        {({ floor, name, category }, index) => (
          <FloorLine
            key={index}
            floor={floor === null ? "–" : format.floor(floor)}
            name={name}
            detail={word(category)}
          />
        )}
      </GrowingList>
    </Section>
  );
}

interface LineProps {
  floor: string;
  name: string;
  detail: string | null;
}

function FloorLine({ floor, name, detail }: LineProps) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="captionStrong" color="secondary" style={styles.floor}>
        {floor}
      </Text>
      <Text style={styles.name}>{name}</Text>
      <Text
        variant="caption"
        color="secondary"
        align="right"
        style={styles.detail}
      >
        {detail}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  floor: { minWidth: 52 },
  name: { flex: 1 },
  detail: { maxWidth: "40%" },
}));
