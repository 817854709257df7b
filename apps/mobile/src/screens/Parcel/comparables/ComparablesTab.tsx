import type { PropertyType, UnitSize } from "@piljido/domain";
import { useState } from "react";
import { useRead } from "../../../api";
import { ReadState } from "../../../components";
import { TabPage } from "../TabPage";
import type { TabProps } from "../tabs";
import { ComparableSales } from "./ComparableSales";
import { PriceRange } from "./PriceRange";
import { SubjectPicker } from "./SubjectPicker";
import { SubjectTypes } from "./SubjectTypes";

export function ComparablesTab({ parcel }: TabProps) {
  const [{ type, size }, choose] = useState<{
    type?: PropertyType;
    size?: UnitSize;
  }>({});
  const read = useRead("comparables", {
    pnu: parcel.pnu,
    type: size?.propertyType ?? type,
    areaM2: size?.areaMax,
  });
  const shownType = type ?? read.data?.subject?.propertyType;
  const asksType = !shownType && read.data !== undefined;
  return (
    <TabPage>
      {parcel.hasUnits && (
        <SubjectPicker
          pnu={parcel.pnu}
          size={size}
          onChange={(next) => choose({ size: next })}
        />
      )}
      {(asksType || type || (shownType && !parcel.hasUnits)) && (
        <SubjectTypes
          type={shownType}
          onChange={(next) => choose({ type: next })}
        />
      )}
      <ReadState read={read} banner={false}>
        {({ subject, ...found }) =>
          subject && (
            <>
              <PriceRange parcel={parcel} subject={subject} {...found} />
              <ComparableSales parcel={parcel} subject={subject} {...found} />
            </>
          )
        }
      </ReadState>
    </TabPage>
  );
}
