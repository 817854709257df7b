import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

export const inProject = (path: string) => join(ROOT, path);

export function digestOf(parts: (string | Buffer)[]): string {
  return parts
    .reduce((hash, part) => hash.update(part), createHash("sha256"))
    .digest("hex")
    .slice(0, 12);
}

/** A folder's files at any depth, or the one file. */
export function filesAt(path: string): string[] {
  const isFile = (file: string) =>
    statSync(file, { throwIfNoEntry: false })?.isFile();
  if (isFile(path)) return [path];
  return readdirSync(path, { recursive: true, encoding: "utf8" })
    .map((name) => join(path, name))
    .filter(isFile)
    .sort();
}

/** Changes whenever the source under these paths of the project does. */
export function sourceDigest(paths: string[]): string {
  const files = paths
    .map(inProject)
    .flatMap(filesAt)
    .filter((file) => !/\.test\.tsx?$/.test(file));
  return digestOf(files.flatMap((file) => [file, readFileSync(file)]));
}
