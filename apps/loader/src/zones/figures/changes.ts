import type { IsoDate } from "@piljido/domain";
import type { LoadContext } from "../../pipeline/step.js";

export async function haveZonesChanged({ db }: LoadContext): Promise<boolean> {
  return (await db.query("SELECT FROM changed_zone LIMIT 1")).rowCount === 1;
}

/** Where every zone figure's window ends. The summary of a changed dong is not yet up to date. */
export async function newestContractDate(
  context: LoadContext,
): Promise<IsoDate | null> {
  const { rows } = await context.db.query<{ day: IsoDate | null }>(
    `SELECT greatest(
       (SELECT max(newest_contract_date) FROM dong_summary WHERE dong_code <> ALL($1::text[])),
       (SELECT max((SELECT max(contract_date) FROM deal WHERE dong_code = dong.code)) FROM unnest($1::text[]) AS dong (code))) AS day`,
    [context.changedDongs("deals")],
  );
  return rows[0]?.day ?? null;
}
