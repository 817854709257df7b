import type { PartialDate, Period } from "@piljido/domain";
import type { Language } from "./resources";

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const MINUTE_MS = 60_000;

/** Works on the date's text, so that no time zone can move a contract to another day. */
export function dateFormats(language: Language) {
  const isKorean = language === "ko";

  function fullDate(value: PartialDate): string {
    if (isKorean) return value.replaceAll("-", ".");
    const [year = "", month, day] = value.split("-");
    if (!month) return year;
    return `${MONTHS[Number(month) - 1]} ${day ? `${Number(day)}, ` : ""}${year}`;
  }

  const year = (value: PartialDate) => value.slice(0, 4);
  const month = (value: PartialDate) => fullDate(value.slice(0, 7));

  const counted = (count: number, korean: string, english: string) =>
    isKorean
      ? `${count}${korean}`
      : `${count} ${english}${count === 1 ? "" : "s"}`;

  return {
    /** For deals: `26.08.22`, `Aug 22, 2026`. Partial dates and the 1900s keep their century. */
    date: (value: PartialDate) =>
      isKorean && /^20\d\d-\d\d-/.test(value)
        ? fullDate(value).slice(2)
        : fullDate(value),
    /** `2009.10.01`, `Oct 1, 2009`. */
    fullDate,
    /** `2026.08`, `Aug 2026`. */
    month,
    /** `2026년 3분기`, `Q3 2026`. */
    quarter(value: PartialDate): string {
      const quarter = Math.ceil(Number(value.slice(5, 7)) / 3);
      return isKorean
        ? `${year(value)}년 ${quarter}분기`
        : `Q${quarter} ${year(value)}`;
    },
    year,
    /** By month: `2025.09~2026.08`, `Sep 2025 – Aug 2026`. */
    period: ({ from, to }: Period) =>
      [...new Set([month(from), month(to)])].join(isKorean ? "~" : " – "),
    /** `3년 2개월`, `3 years 2 months`. */
    duration(months: number): string {
      const whole = Math.round(months);
      const years = counted(Math.floor(whole / 12), "년", "year");
      const rest = counted(whole % 12, "개월", "month");
      if (whole < 12) return rest;
      return whole % 12 === 0 ? years : `${years} ${rest}`;
    },
    /** `3시간 전`, `3 hours ago`. */
    ago(elapsedMs: number): string {
      const minutes = Math.floor(elapsedMs / MINUTE_MS);
      const hours = Math.floor(minutes / 60);
      const suffix = isKorean ? " 전" : " ago";
      if (minutes < 1) return isKorean ? "방금" : "just now";
      if (hours < 1) return counted(minutes, "분", "minute") + suffix;
      if (hours < 24) return counted(hours, "시간", "hour") + suffix;
      return counted(Math.floor(hours / 24), "일", "day") + suffix;
    },
  };
}
