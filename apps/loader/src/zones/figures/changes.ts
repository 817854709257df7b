import type { IsoDate } from "@piljido/domain";
import type { LoadContext } from "../../pipeline/step.js";

export async function haveZonesChanged({ db }: LoadContext): Promise<boolean> {
  return (await db.query("SELECT FROM changed_zone LIMIT 1")).rowCount === 1;
}

export async function haveDealsOrZonesChanged(
  context: LoadContext,
): Promise<boolean> {
  return context.changedDongs("deals").length > 0 || haveZonesChanged(context);
}

/** $1 lists the dongs whose deals changed, as their summary is not yet up to date. */
export const NEWEST_BY_DONG = `
  SELECT dong_code, newest_contract_date FROM dong_summary WHERE dong_code <> ALL($1::text[])
  UNION ALL
  SELECT code, (SELECT max(contract_date) FROM deal WHERE dong_code = dong.code) FROM unnest($1::text[]) AS dong (code)`;

/** Where every zone figure's window ends. */
export async function newestContractDate(
  context: LoadContext,
): Promise<IsoDate | null> {
  const { rows } = await context.db.query<{ day: IsoDate | null }>(
    `SELECT max(newest_contract_date) AS day FROM (${NEWEST_BY_DONG}) dong`,
    [context.changedDongs("deals")],
  );
  return rows[0]?.day ?? null;
}
