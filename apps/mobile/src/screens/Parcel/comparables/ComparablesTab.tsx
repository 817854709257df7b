import type { PropertyType } from "@piljido/domain";
import { useState } from "react";
import { useRead } from "../../../api";
import { Deferred, ReadState } from "../../../components";
import { TabPage } from "../TabPage";
import type { SizedTabProps } from "../tabs";
import { ComparableSales } from "./ComparableSales";
import { PriceRange } from "./PriceRange";
import { SubjectPicker } from "./SubjectPicker";
import { SubjectTypes } from "./SubjectTypes";

export function ComparablesTab({ parcel, size, onSizeChange }: SizedTabProps) {
  const [type, setType] = useState<PropertyType>();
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
          onChange={(next) => {
            setType(undefined);
            onSizeChange(next);
          }}
        />
      )}
      {(asksType || type || (shownType && !parcel.hasUnits)) && (
        <SubjectTypes type={shownType} onChange={setType} />
      )}
      <ReadState read={read} banner={false}>
        {({ subject, ...found }) =>
          subject && (
            <>
              <PriceRange parcel={parcel} subject={subject} {...found} />
              <Deferred>
                <ComparableSales parcel={parcel} subject={subject} {...found} />
              </Deferred>
            </>
          )
        }
      </ReadState>
    </TabPage>
  );
}
