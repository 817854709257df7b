import type { Subject } from "../pipeline/step.js";
import { agencies } from "./datasets/agencies.js";
import { landShares } from "./datasets/al-d006.js";
import { outlineShapes } from "./datasets/al-d010.js";
import { vworldHousingPrices } from "./datasets/al-d167.js";
import { useShapes } from "./datasets/al-d198.js";
import { useTable } from "./datasets/al-d199.js";
import { housingPrices } from "./datasets/housing-prices.js";
import { permits } from "./datasets/permits.js";
import { registerAttachedLots } from "./datasets/register-attached-lots.js";
import { registerFloors } from "./datasets/register-floors.js";
import { registerPrices } from "./datasets/register-prices.js";
import { registerTitles } from "./datasets/register-titles.js";
import { registerUnitAreas } from "./datasets/register-unit-areas.js";
import { registerUnits } from "./datasets/register-units.js";
import { rentDistricts } from "./datasets/rent-districts.js";
import { rentFigures } from "./datasets/rent-figures.js";
import { shops } from "./datasets/shops.js";
import { deriveThemePoints } from "./themes/derive-theme-points.js";
import { linkThemes } from "./themes/link-themes.js";
import * as themeStages from "./themes/stages.js";
import { deriveBuildings } from "./titles/derive-buildings.js";
import { linkDetails } from "./titles/link-details.js";
import { linkRecords } from "./titles/link-records.js";
import * as titleStages from "./titles/stages.js";
import { deriveUnitSizes } from "./units/derive-unit-sizes.js";
import { deriveUnits } from "./units/derive-units.js";
import { linkUnits } from "./units/link-units.js";
import * as unitStages from "./units/stages.js";

export const buildings: Subject = {
  // Unit areas have the columns of both units and floors, so they come before those.
  datasets: [
    useTable,
    useShapes,
    outlineShapes,
    ...registerTitles,
    ...registerUnitAreas,
    ...registerPrices,
    ...registerUnits,
    ...registerFloors,
    ...registerAttachedLots,
    ...permits,
    housingPrices,
    vworldHousingPrices,
    landShares,
    shops,
    agencies,
    rentDistricts,
    rentFigures,
  ],
  stages: Object.values({ ...titleStages, ...unitStages, ...themeStages }),
  link: [linkRecords, linkDetails, linkUnits, linkThemes],
  derive: [deriveBuildings, deriveUnits, deriveUnitSizes, deriveThemePoints],
};
