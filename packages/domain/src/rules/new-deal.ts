import type { IsoDate } from "../api/common.js";
import { daysBetween } from "./dates.js";

/**
 * A deal is NEW until its day of confirmation ends on the device. That day is Korea's, so west of
 * Korea it can be the device's tomorrow.
 */
export function isNewDeal(
  { confirmedAt }: { confirmedAt: IsoDate },
  deviceToday: IsoDate,
): boolean {
  return (
    confirmedAt >= deviceToday && daysBetween(deviceToday, confirmedAt) <= 1
  );
}
