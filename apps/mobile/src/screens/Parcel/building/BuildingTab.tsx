import type { BuildingDto } from "@piljido/domain";
import Building from "lucide-react-native/icons/building";
import { Fragment, useState } from "react";
import { StyleSheet } from "react-native";
import { Deferred, EmptyState, PickerField } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { dotted } from "../../../i18n/dotted";
import { useRegisterWord } from "../../../i18n/registerWords";
import { SPACE } from "../../../theme";
import { TabPage } from "../TabPage";
import type { TabProps } from "../tabs";
import { blockName } from "./blockName";
import { BuildingTitle } from "./BuildingTitle";
import { Floors, Tenants } from "./FloorLists";

export function BuildingTab({ parcel: { buildings, otherTenants } }: TabProps) {
  const t = useT();
  const format = useFormat();
  const word = useRegisterWord();
  const [chosenId, choose] = useState<string>();
  const building = buildings.find(({ id }) => id === chosenId) ?? buildings[0];

  const labelOf = (
    { block, name, use, totalFloorAreaM2 }: BuildingDto,
    index: number,
  ) =>
    dotted(
      blockName(block, t) ??
        name ??
        t("parcel.building.numbered", { number: index + 1 }),
      word(use),
      totalFloorAreaM2 !== null && format.shortArea(totalFloorAreaM2),
    );

  return (
    <TabPage>
      {building && buildings.length > 1 && (
        <PickerField
          label={t("parcel.building.choose", { total: buildings.length })}
          options={buildings.map((each, index) => ({
            value: each.id,
            label: labelOf(each, index),
          }))}
          value={building.id}
          onChange={choose}
          style={styles.picker}
        />
      )}
      {building ? (
        <Fragment key={building.id}>
          <BuildingTitle building={building} />
          <Deferred>
            <Floors floors={building.floors} />
            <Tenants
              title={t("parcel.building.tenants")}
              tenants={building.tenants}
            />
          </Deferred>
        </Fragment>
      ) : (
        <EmptyState
          icon={Building}
          title={t("parcel.building.none")}
          message={t("parcel.building.noneAdvice")}
        />
      )}
      {otherTenants.length > 0 && (
        <Tenants
          title={t("parcel.building.otherTenants")}
          tenants={otherTenants}
        />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({ picker: { marginTop: SPACE.md } });
