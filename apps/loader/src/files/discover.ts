import { readdir, realpath, stat } from "node:fs/promises";
import { basename, extname, join, resolve } from "node:path";
import { FileError, messageOf } from "../errors.js";
import { formatOf } from "./format.js";
import type { SourceFile } from "./source-file.js";
import { listZip } from "./zip.js";

export interface Discovery {
  files: SourceFile[];
  unreadable: { name: string; cause: string }[];
}

const SHAPEFILE_PART =
  /\.(dbf|prj|shx|cpg|cst|sbn|sbx|qix|fix|qmd|qpj|shp\.xml)$/i;
const SYSTEM_FILE = /(^|\/)(\.[^./]|__MACOSX\/|Thumbs\.db$|~\$)/;

async function expand(
  path: string,
  found: Discovery,
  seenFolders: Set<string>,
): Promise<void> {
  try {
    const info = await stat(path);
    if (info.isDirectory()) {
      // A link can lead back to a folder above it.
      const folder = await realpath(path);
      if (seenFolders.has(folder)) return;
      seenFolders.add(folder);
      const names = (await readdir(path))
        .filter((name) => !SYSTEM_FILE.test(name))
        .sort();
      for (const name of names)
        await expand(join(path, name), found, seenFolders);
      return;
    }
    if (!info.isFile())
      throw new FileError("it is a pipe or a device; save it as a file first");
    const file = { name: path, path, size: info.size };
    const members =
      (await formatOf(file)) === "zip" ? await listZip(file) : null;
    if (
      !members ||
      members.some(({ name }) => name === "[Content_Types].xml")
    ) {
      found.files.push(file);
      return;
    }
    for (const member of members) {
      if (!SYSTEM_FILE.test(member.name))
        found.files.push({ ...member, name: `${path}/${member.name}` });
    }
  } catch (error) {
    const cause =
      error instanceof FileError
        ? error.message
        : `it cannot be opened (${messageOf(error)})`;
    found.unreadable.push({ name: path, cause });
  }
}

/** Lists the files under the paths, zips opened and each shapefile's parts joined. */
export async function discover(paths: string[]): Promise<Discovery> {
  const found: Discovery = { files: [], unreadable: [] };
  const seenFolders = new Set<string>();
  for (const path of paths) await expand(path, found, seenFolders);

  const keyOf = (name: string, extension = extname(name)) =>
    resolve(name.replace(SHAPEFILE_PART, ".part").replace(/\.[^./]*$/, "")) +
    extension.toLowerCase();
  const byKey = new Map(found.files.map((file) => [keyOf(file.name), file]));
  const files: SourceFile[] = [];
  for (const file of byKey.values()) {
    const part = (extension: string) => byKey.get(keyOf(file.name, extension));
    if (file === part(".shp"))
      files.push({ ...file, dbf: part(".dbf"), prj: part(".prj") });
    else if (!SHAPEFILE_PART.test(file.name)) files.push(file);
    else if (!part(".shp")) {
      const cause = `a ${extname(file.name)} alone has no shapes; load it with ${basename(keyOf(file.name, ".shp"))}`;
      found.unreadable.push({ name: file.name, cause });
    }
  }
  return {
    files: await Promise.all(files.map(withLooseParts)),
    unreadable: found.unreadable,
  };
}

/** A `.shp` named on its own brings the parts that lie beside it. */
async function withLooseParts(file: SourceFile): Promise<SourceFile> {
  if (file.member || !file.path.endsWith(".shp")) return file;
  const beside = (extension: string) => {
    const path = file.path.replace(/shp$/, extension);
    return stat(path).then(
      ({ size }) => ({ name: path, path, size }),
      () => undefined,
    );
  };
  return {
    ...file,
    dbf: file.dbf ?? (await beside("dbf")),
    prj: file.prj ?? (await beside("prj")),
  };
}
