import type { Subject } from "../pipeline/step.js";
import { gyeonggiProgress } from "./datasets/gyeonggi-progress.js";
import { landPermits } from "./datasets/land-permits.js";
import { moaTowns } from "./datasets/moa-towns.js";
import { nationalProjects } from "./datasets/national-projects.js";
import { seoulNotices } from "./datasets/seoul-notices.js";
import { seoulPlans } from "./datasets/seoul-plans.js";
import { seoulProgress } from "./datasets/seoul-progress.js";
import { seoulSiteDetails, seoulSites } from "./datasets/seoul-sites.js";
import { ud602 } from "./datasets/ud602.js";
import { upisRecords } from "./datasets/upis-records.js";
import { uq120 } from "./datasets/uq120.js";
import { uq181 } from "./datasets/uq181.js";
import { zoneFacts } from "./datasets/zone-facts.js";
import { deriveZones } from "./derive-zones.js";
import { deriveEstimates } from "./entitlement/derive-estimates.js";
import { deriveAnalysis } from "./figures/analysis.js";
import { deriveMarket } from "./figures/market.js";
import { derivePermits } from "./figures/permits.js";
import { linkLandPermits, linkZoneRows } from "./link.js";
import { deriveTallies, deriveZoneDeals } from "./lists.js";
import { deriveMembership } from "./membership.js";
import { LAND_PERMITS, ZONE_ROWS } from "./stages.js";

export const zones: Subject = {
  datasets: [
    uq120,
    uq181,
    ud602,
    seoulProgress,
    gyeonggiProgress,
    nationalProjects,
    seoulSites,
    seoulSiteDetails,
    seoulPlans,
    moaTowns,
    seoulNotices,
    upisRecords,
    zoneFacts,
    landPermits,
  ],
  stages: [ZONE_ROWS, LAND_PERMITS],
  link: [linkZoneRows, linkLandPermits],
  derive: [
    deriveZones,
    deriveMembership,
    deriveZoneDeals,
    deriveAnalysis,
    derivePermits,
    deriveMarket,
    deriveTallies,
    deriveEstimates,
  ],
};
