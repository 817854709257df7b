import { relative, resolve } from "node:path";
import { parseArgs } from "node:util";
import { SetupError } from "@piljido/database";
import { koreanDate } from "@piljido/domain";
import { parseDate } from "../values/dates.js";
import { databaseUrlFromEnvironment, runCommand } from "./command.js";
import { printedLoad } from "./printed-load.js";

const USAGE =
  "Usage: npm run load -- PATH... [--as-of YYYY-MM-DD] [--complete] [--timings]";

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      "as-of": { type: "string" },
      complete: { type: "boolean" },
      timings: { type: "boolean" },
    },
  });
  const today = koreanDate(new Date());
  const asOf = parseDate(values["as-of"] ?? today);
  if (positionals.length === 0 || !asOf) throw new SetupError(USAGE);
  if (asOf > today)
    throw new SetupError(
      "--as-of is the day on which the files were fetched, so it cannot lie in the future.",
    );

  // npm runs scripts from the project's root, but paths are typed where the operator stands.
  const paths = positionals.map(
    (path) => relative(".", resolve(process.env.INIT_CWD ?? ".", path)) || ".",
  );
  const report = await printedLoad({
    databaseUrl: databaseUrlFromEnvironment(),
    paths,
    asOf,
    complete: values.complete,
  });
  if (values.timings)
    for (const { title, ms } of report.timings)
      console.error(`${ms.toFixed(0).padStart(8)} ms  ${title}`);
  return report.files.some(
    (file) => file.outcome === "loaded" && (file.kept > 0 || file.read === 0),
  );
});
