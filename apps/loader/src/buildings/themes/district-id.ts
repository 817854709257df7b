/** The rent table and the outlines share only a district's name, and punctuate it freely. */
export function districtId(name: string): string {
  return name.toUpperCase().replace(/[^\p{L}\p{N}]/gu, "");
}
