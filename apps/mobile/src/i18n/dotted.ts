/** Joins the parts that are known: `아파트 · 84.9㎡ · 12층`. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}
