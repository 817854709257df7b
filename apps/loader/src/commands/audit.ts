import { parseArgs } from "node:util";
import { requireMigrated, SetupError, withConnection } from "@piljido/database";
import { auditDeals } from "../audit/deals.js";
import { printTable } from "../audit/table.js";
import { auditPlacement } from "../placement/audit.js";
import { auditZones } from "../zones/audit.js";
import { databaseUrlFromEnvironment, runCommand } from "./command.js";

const USAGE =
  "Usage: npm run audit -- [--region CODE,CODE…] [--from YEAR] [--to YEAR]";

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      region: { type: "string", default: "" },
      from: { type: "string", default: "0" },
      to: { type: "string", default: "9999" },
    },
  });
  const scope = {
    regions: values.region.split(","),
    fromYear: Number(values.from),
    toYear: Number(values.to),
  };
  if (!/^[\d,]*$/.test(values.region) || !(scope.fromYear <= scope.toYear))
    throw new SetupError(USAGE);

  return withConnection(databaseUrlFromEnvironment(), async (db) => {
    await db.query(
      "SET jit = off; BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY",
    );
    await requireMigrated(db);
    (await auditDeals(db)).forEach(printTable);
    (await auditPlacement(db, scope)).forEach(printTable);
    (await auditZones(db)).forEach(printTable);
    return true;
  });
});
