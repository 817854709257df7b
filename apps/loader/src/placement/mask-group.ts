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
  previous: Outcome | null;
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
interface KnownUnit {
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

/** What a deal's outcome needs from all the lots under its mask. */
export interface Survey {
  hasParcels: boolean;
  /** The newest approval in the register; later buildings cannot be in it. */
  registerYear: number;
  areasAreRough: boolean;
  /** What follows the mask's prefix in each PNU, and the slots of that lot's areas. */
  lots: [ending: string, slots: number[]][];
}

/** Deals under one mask of one dong, and every lot that they could be on. */
export interface MaskGroup {
  prefix: string;
  isPartlyLoaded: boolean;
  survey: Survey;
  deals: MaskedDeal[];
  lots: CandidateLot[];
}
