import { realpathSync, statSync } from "node:fs";
import { SetupError } from "@piljido/database";
import { openScratchDatabase } from "@piljido/database/scratch";
import { koreanDate } from "@piljido/domain";
import { printedLoad } from "@piljido/loader";
import { loadSampleTown } from "../sample-town/index.js";
import { digestOf, filesAt, inProject, sourceDigest } from "./project.js";

const LOADING_CODE = [
  "packages/database/migrations",
  "packages/domain/src/rules",
  "apps/loader/src",
];
const GENERATOR = ["dev/sample-town", "packages/file-writers/src"];

interface Recipe {
  name: string;
  /** When this changes, the database is made anew. */
  build: string;
  /** When this changes, it is loaded again. */
  contents?: string;
  fill: (databaseUrl: string) => Promise<unknown>;
}

/** The database's comment records the last load that finished. */
async function upToDate({
  name,
  build,
  contents = "",
  fill,
}: Recipe): Promise<string> {
  const database = await openScratchDatabase(name);
  const [record] = await database.query<{ stamp: string | null }>(
    "SELECT shobj_description(oid, 'pg_database') AS stamp FROM pg_database WHERE datname = current_database()",
  );
  const stamp = `${build} ${contents}`;
  if (record?.stamp === stamp) return database.url;
  if (!record?.stamp?.startsWith(build)) {
    await database.drop();
    await openScratchDatabase(name);
  }
  await fill(database.url);
  await database.query(`COMMENT ON DATABASE ${name} IS '${stamp}'`);
  return database.url;
}

export function sampleDatabase(): Promise<string> {
  const today = koreanDate(new Date());
  return upToDate({
    name: `piljido_dev_sample_${digestOf([inProject(".")])}`,
    build: `${today} ${sourceDigest([...LOADING_CODE, ...GENERATOR])}`,
    fill(databaseUrl) {
      console.log("Building the sample town…");
      return loadSampleTown(today, { databaseUrl });
    },
  });
}

export function folderDatabase(folder: string): Promise<string> {
  const versions = filesAt(folder).map((file) => {
    const { size, mtimeMs } = statSync(file);
    return `${file} ${size} ${mtimeMs}`;
  });
  return upToDate({
    name: `piljido_dev_data_${digestOf([inProject("."), realpathSync(folder)])}`,
    build: sourceDigest(LOADING_CODE),
    contents: digestOf(versions),
    async fill(databaseUrl) {
      const { files } = await printedLoad({ databaseUrl, paths: [folder] });
      if (!files.some(({ kept }) => kept > 0))
        throw new SetupError(`Nothing in ${folder} could be loaded.`);
    },
  });
}
