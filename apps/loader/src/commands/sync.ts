import { parseArgs } from "node:util";
import { SetupError } from "@piljido/database";
import { groupDigits, koreanDate } from "@piljido/domain";
import { FIRST_SALE_MONTH } from "../sync/plan.js";
import { sync } from "../sync/sync.js";
import { databaseUrlFromEnvironment, runCommand } from "./command.js";

const USAGE =
  "Usage: npm run sync -- [--provinces 11,경기] [--since YYYY-MM] [--quota CALLS]";
const MINISTRY_API_URL = "https://apis.data.go.kr/1613000";
const THREADS = 2;

await runCommand(async () => {
  const { provinces, since, quota } = parseArgs({
    options: {
      provinces: { type: "string" },
      since: { type: "string", default: FIRST_SALE_MONTH },
      quota: { type: "string" },
    },
  }).values;
  if (
    !/^\d{4}-(0[1-9]|1[0-2])$/.test(since) ||
    (quota !== undefined && !/^[1-9]\d{0,8}$/.test(quota))
  )
    throw new SetupError(USAGE);
  if (since < FIRST_SALE_MONTH || since > koreanDate(new Date()))
    throw new SetupError(
      `--since must lie between ${FIRST_SALE_MONTH} and this month.`,
    );

  const serviceKey = process.env.MOLIT_SERVICE_KEY?.trim();
  if (!serviceKey)
    throw new SetupError(
      "Set MOLIT_SERVICE_KEY to your data.go.kr key, in either its encoded or its decoded form.",
    );
  const apiUrl = process.env.MOLIT_API_URL || MINISTRY_API_URL;
  if (!URL.canParse(apiUrl) || !/^https?:[^?#]+$/.test(apiUrl))
    throw new SetupError(
      `MOLIT_API_URL must be an address like ${MINISTRY_API_URL}.`,
    );

  const { months, rows, problems, unloaded, warnings } = await sync({
    databaseUrl: databaseUrlFromEnvironment(),
    apiUrl,
    serviceKey,
    provinces: provinces?.split(",").map((name) => name.trim().normalize()),
    since,
    dailyQuota: quota === undefined ? undefined : Number(quota),
    threads: THREADS,
    onProgress: console.error,
  });

  for (const { reason, kind, district, month, message } of problems)
    console.log(`${reason.padEnd(8)} ${kind} ${district} ${month}: ${message}`);
  for (const line of unloaded) console.log(`rejected ${line}`);
  for (const line of warnings) console.log(`warning  ${line}`);
  console.log(
    `Pulled ${groupDigits(rows)} rows: ${months.recent} recent, ${months.rotation} rotating and ${months.backfill} backfilled months.`,
  );
  // A backfill is meant to end at the quota.
  return (
    unloaded.length === 0 &&
    problems.every(
      ({ reason, purpose }) => reason === "quota" && purpose !== "recent",
    )
  );
});
