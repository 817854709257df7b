import { addDays, type IsoDate } from "@piljido/domain";
import { businessFiles } from "./files/businesses.js";
import { cadastreFiles } from "./files/cadastre.js";
import { dealFiles } from "./files/deals.js";
import type { Files } from "./files/files.js";
import { landFiles } from "./files/land.js";
import { placeFiles } from "./files/places.js";
import { regionFiles } from "./files/regions.js";
import { registerFiles } from "./files/register.js";
import { streetPictureFiles } from "./files/street-pictures.js";
import { unitFiles } from "./files/units.js";
import { zoneOutlineFiles } from "./files/zone-outlines.js";
import { zoneTableFiles } from "./files/zone-tables.js";
import { FILING_DAYS, tradeIn } from "./market/market.js";
import { FIRST_DAY } from "./market/prices.js";
import { buildTown } from "./town/town.js";

/** The town's files as fetched yesterday, then today's download of recent deals, which brings the NEW ones. */
export function deliveriesUpTo(
  today: IsoDate,
): { asOf: IsoDate; files: Files }[] {
  const town = buildTown();
  const deals = tradeIn(town, today);
  const known = deals.filter(({ isNew }) => !isNew);
  const yesterday = addDays(today, -1);
  const files = {
    ...regionFiles(),
    ...cadastreFiles(town, today),
    ...landFiles(town, today),
    ...registerFiles(town, today),
    ...unitFiles(town, today),
    ...businessFiles(town, today),
    ...placeFiles(today),
    ...streetPictureFiles(town, today),
    ...zoneOutlineFiles(town, today),
    ...zoneTableFiles(town, known, today),
    ...dealFiles(known, FIRST_DAY, yesterday),
  };
  return [
    { asOf: yesterday, files },
    {
      asOf: today,
      files: dealFiles(deals, addDays(today, -FILING_DAYS), today),
    },
  ];
}
