import type { Subject } from "../pipeline/step.js";
import { cadastreShapes } from "./datasets/al-d002.js";
import { priceShapes } from "./datasets/al-d150.js";
import { priceTable } from "./datasets/al-d151.js";
import { planShapes } from "./datasets/al-d154.js";
import { planTable } from "./datasets/al-d155.js";
import { traitShapes } from "./datasets/al-d194.js";
import { traitTable } from "./datasets/al-d195.js";
import { lsmdCadastre } from "./datasets/lsmd-cadastre.js";
import { seoulPrices } from "./datasets/seoul-prices.js";
import { vworldCadastre } from "./datasets/vworld-cadastre.js";
import { deriveParcels } from "./derive-parcels.js";
import { linkFacts, linkPrices } from "./link-facts.js";
import { linkOutlines } from "./link-outlines.js";
import { linkPlans } from "./link-plans.js";
import { retireParcels } from "./retire-parcels.js";
import { FACTS, OUTLINES, PLANS, PRICES } from "./stages.js";

export const land: Subject = {
  // A layout comes before any whose columns it includes: VWorld's before LSMD, AL_D195 before AL_D151.
  datasets: [
    vworldCadastre,
    lsmdCadastre,
    cadastreShapes,
    traitShapes,
    priceShapes,
    planShapes,
    traitTable,
    priceTable,
    seoulPrices,
    planTable,
  ],
  stages: [OUTLINES, FACTS, PRICES, PLANS],
  link: [linkOutlines, linkFacts, linkPrices, linkPlans],
  derive: [deriveParcels, retireParcels],
};
