import { UNIT_PROPERTY_TYPES } from "@piljido/domain";
import type {
  ComparablesDto,
  ComparablesQuery,
  IsoDate,
  PropertyType,
  UseClass,
} from "@piljido/domain";

export type Subject = NonNullable<ComparablesDto["subject"]>;

export interface LotFacts {
  pnu: string;
  areaM2: number;
  zoning: string | null;
  landCategory: string | null;
  actualUse: string | null;
  building: {
    useClass: UseClass | null;
    useName: string | null;
    isStrata: boolean | null;
  } | null;
  /** The latest deal of what stands on the lot today; a sale, if there is one. */
  deal: {
    propertyType: PropertyType;
    areaM2: number | null;
    zoning: string | null;
  } | null;
  inRenewalZone: boolean;
  /** The newest contract loaded in the lot's district. */
  newestContractDate: IsoDate | null;
}

const TYPE_BY_USE: Partial<Record<UseClass, PropertyType>> = {
  house: "detached",
  retail: "commercial",
  office: "commercial",
  lodging: "commercial",
  industrial: "factory",
};

/** The land survey's 이용상황, for buildings whose register gives no use. */
const TYPE_BY_ACTUAL_USE = new Map<string | null, PropertyType>([
  ["상업용", "commercial"],
  ["업무용", "commercial"],
  ["단독", "detached"],
  ["공업용", "factory"],
]);

/** On other land, a missing building may only mean that the register is not loaded. */
const OPEN_LAND = ["전", "답", "과수원", "목장용지", "임야", "잡종지"];

function registeredType({
  building,
  landCategory,
  actualUse,
}: LotFacts): PropertyType | undefined {
  if (!building)
    return OPEN_LAND.includes(landCategory ?? "") ? "land" : undefined;
  if (building.isStrata) return undefined;
  if (!building.useClass) return TYPE_BY_ACTUAL_USE.get(actualUse);
  const type = TYPE_BY_USE[building.useClass];
  return type === "detached" && building.useName?.includes("다가구")
    ? "multiFamily"
    : type;
}

export function subjectOf(
  lot: LotFacts,
  query: ComparablesQuery,
): Subject | null {
  const propertyType =
    query.type ?? lot.deal?.propertyType ?? registeredType(lot);
  if (!propertyType) return null;
  const isUnit = UNIT_PROPERTY_TYPES.some((type) => type === propertyType);
  const areaM2 =
    query.areaM2 ?? lot.deal?.areaM2 ?? (isUnit ? null : lot.areaM2);
  if (!areaM2) return null;
  return {
    propertyType,
    basis: isUnit ? "exclusiveArea" : "landArea",
    areaM2,
    zoning: lot.zoning ?? lot.deal?.zoning ?? null,
    inRenewalZone: lot.inRenewalZone,
  };
}
