import { localDate, type IsoDate } from "@piljido/domain";
import { useSyncExternalStore } from "react";
import { subscribeToMinutes } from "./clock";

/** The device's date. It turns over at midnight and on resume. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToMinutes, () => localDate(new Date()));
}
