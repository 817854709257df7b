import type {
  PlacementEvidence,
  PropertyType,
  UnplacedReason,
} from "@piljido/domain";

export interface Placed {
  pnu: string;
  evidence: PlacementEvidence;
}

export type Outcome = Placed | { pnu: null; reason: UnplacedReason };

export interface MaskedDeal {
  id: string;
  propertyType: PropertyType;
  isSale: boolean;
  isShare: boolean;
  contractYear: number;
  /** A building's floor area or a unit's exclusive area. */
  areaM2: number | null;
  siteM2: number | null;
  buildYear: number | null;
  landCategory: string | null;
  zoning: string | null;
  roadName: string | null;
  roadWidth: string | null;
  previous: Placed | null;
}

/** A building in the register, standing or demolished. */
export interface Structure {
  floorM2: number | null;
  siteM2: number | null;
  year: number | null;
  roadName: string | null;
  useClass: string | null;
}

/** A unit that the register or a fully reported sale puts on the lot. */
export interface KnownUnit {
  areaM2: number;
  year: number | null;
  roadName: string | null;
}

export interface CandidateLot {
  pnu: string;
  /** Null where only the register knows the lot. It can then be a rival, but never the answer. */
  parcelM2: number | null;
  areaIsRegistered: boolean | null;
  /** The area is too rough to match a deal by. */
  areaIsRough?: boolean;
  attachedM2: number | null;
  landCategory: string | null;
  zonings: string[];
  frontageCode: number | null;
  /** The lot was merged, or a building on it demolished. */
  hasRetired: boolean;
  structures: Structure[];
  units: KnownUnit[];
}

/** The deals under one mask of one dong, and every lot that the mask could stand for. */
export interface MaskGroup {
  prefix: string;
  isPartlyLoaded: boolean;
  deals: MaskedDeal[];
  lots: CandidateLot[];
}
