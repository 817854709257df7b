import type {
  IsoDate,
  ProjectMethod,
  Stage,
  ZoneDto,
  ZoneStatus,
} from "@piljido/domain";

type Unknowable<Fields> = { [Name in keyof Fields]?: Fields[Name] | null };

export interface Notice {
  date: IsoDate | null;
  ref: string;
}

/** A committee may form before designation, so it settles neither of the first two stages. */
export type ListedStage = Stage | "committee";

export interface ProjectKind {
  method?: ProjectMethod;
  programme?: "moaTown" | "rapidIntegrated";
  /** For 재건축: whether apartments or houses stand there now. */
  rebuilds?: "apartments" | "houses";
  /** A kind of project that the app does not show, such as 리모델링. */
  isOutOfScope?: true;
}

/** What one table says of one project. */
export type ProjectFields = ProjectKind & { name: string } & Unknowable<{
    sido: string;
    district: string;
    address: string;
    stage: ListedStage;
    status: ZoneStatus;
    /** First approvals only. */
    dates: Unknowable<Record<Stage, IsoDate>>;
    notices: Partial<Record<Stage, Notice>>;
    areaM2: number;
    totalHouseholds: number;
    memberSaleUnits: number;
    generalSaleUnits: number;
    rentalUnits: number;
    existingHouseholds: number;
    memberCount: number;
    supplyBySize: ZoneDto["supplyBySize"];
    floorAreaRatioPct: number;
    contractor: string;
    constructionCostWon: number;
    plannedName: string;
    proportionalRatePct: number;
    rightsCutoffDate: IsoDate;
    outlineOverride: string;
    /** An operator's fact names its own source and date. */
    citation: { name: string; date: IsoDate };
  }>;

export interface OutlineFields extends ProjectKind {
  /** The layer's own id, by which an operator names the outline. */
  ref: string | null;
  names: string[];
  sido: string;
  districtCode: string | null;
  areaM2?: number | null;
  noticeId?: string | null;
  notice?: Notice | null;
  /** About when the notice was given; it may be an amendment. */
  noticedOn?: IsoDate | null;
}

/** One designation, change or abolition of a zone. */
export interface RecordFields {
  name: string;
  address: string;
  areaM2: number | null;
  noticeId: string | null;
  noticedOn: IsoDate | null;
  isAbolition: boolean;
}

export interface RowFields {
  project?: ProjectFields;
  outline?: OutlineFields;
  record?: RecordFields;
}
