import type { PriceBasis, PropertyType } from "../api/deals.js";
import type { Bilingual } from "../api/meta.js";
import type { ProjectType, Stage, ZoneStatus } from "../api/zones.js";

type Terms = {
  propertyType: Record<PropertyType, string>;
  basis: Record<PriceBasis, string>;
  stage: Record<Stage, string>;
  status: Record<ZoneStatus, string>;
  projectType: Record<ProjectType, string>;
};

/** The words that the app and the shared pages have in common. */
export const TERMS: Record<keyof Bilingual, Terms> = {
  en: {
    propertyType: {
      detached: "Detached house",
      multiFamily: "Multi-family house",
      commercial: "Commercial building",
      land: "Land",
      factory: "Factory or warehouse",
      apartment: "Apartment",
      villa: "Villa",
      officetel: "Officetel",
      knowledgeCenter: "Knowledge industry center",
      commercialUnit: "Commercial unit",
    },
    basis: {
      exclusiveArea: "Exclusive area",
      landShare: "Land share",
      landArea: "Land area",
      floorArea: "Floor area",
    },
    stage: {
      candidate: "Candidate",
      designated: "Designated",
      association: "Association formed",
      implementationApproved: "Implementation approved",
      dispositionApproved: "Disposition approved",
      construction: "Under construction",
      completed: "Completed",
    },
    status: {
      active: "Active",
      suspended: "Suspended",
      canceled: "Canceled",
    },
    projectType: {
      redevelopment: "Redevelopment",
      reconstruction: "Reconstruction",
      moaTown: "Moa Town",
      streetHousing: "Street Housing",
      rapidIntegrated: "Rapid Integrated Planning",
      urbanPublic: "Urban Public Housing",
    },
  },
  ko: {
    propertyType: {
      detached: "단독주택",
      multiFamily: "다가구",
      commercial: "상업·업무 건물",
      land: "토지",
      factory: "공장·창고",
      apartment: "아파트",
      villa: "연립·다세대",
      officetel: "오피스텔",
      knowledgeCenter: "지식산업센터",
      commercialUnit: "구분상가",
    },
    basis: {
      exclusiveArea: "전용면적",
      landShare: "대지지분",
      landArea: "토지면적",
      floorArea: "연면적",
    },
    stage: {
      candidate: "후보지",
      designated: "구역지정",
      association: "조합설립인가",
      implementationApproved: "사업시행인가",
      dispositionApproved: "관리처분인가",
      construction: "착공",
      completed: "준공",
    },
    status: {
      active: "진행 중",
      suspended: "중단",
      canceled: "해제",
    },
    projectType: {
      redevelopment: "재개발",
      reconstruction: "재건축",
      moaTown: "모아타운",
      streetHousing: "가로주택",
      rapidIntegrated: "신속통합기획",
      urbanPublic: "도심공공주택",
    },
  },
};
