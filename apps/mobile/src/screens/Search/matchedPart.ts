/** Splits a title around what was typed, whatever the spacing of either. */
export function splitAtMatch(
  title: string,
  query: string,
): [before: string, match: string, after: string] {
  const letters = [...query.replace(/\s/g, "")].map((letter) =>
    letter.replace(/[\\^$.*+?()[\]{}|]/, "\\$&"),
  );
  const found = new RegExp(letters.join("\\s*"), "i").exec(title);
  if (!found) return [title, "", ""];
  return [
    title.slice(0, found.index),
    found[0],
    title.slice(found.index + found[0].length),
  ];
}
