import type { IsoDate, SourceCredit } from "@piljido/domain";

export interface FileReport {
  name: string;
  /** Skipped files are unknown ones. Declined files are damaged, too large or of a layout that cannot be trusted. */
  outcome: "loaded" | "skipped" | "declined";
  cause?: string;
  dataset?: string;
  source?: SourceCredit;
  dataDate?: IsoDate | null;
  read: number;
  kept: number;
  rejected: number;
}

export interface Rejection {
  file: string;
  /** For shapes, the record's number. */
  line: number;
  cause: string;
}

export interface LoadReport {
  files: FileReport[];
  warnings: string[];
  changed: boolean;
  changedDongs: number;
  timings: { title: string; ms: number }[];
}

export function unloaded(
  name: string,
  outcome: "skipped" | "declined",
  cause: string,
): FileReport {
  return { name, outcome, cause, read: 0, kept: 0, rejected: 0 };
}

/** Two shares of one file as one. */
export function addedUp(a: FileReport, b: FileReport): FileReport {
  return {
    ...((a.dataDate ?? "") < (b.dataDate ?? "") ? b : a),
    read: a.read + b.read,
    kept: a.kept + b.kept,
  };
}
