/** Commas only between thousands: some keypads offer one as the decimal mark, and `1,5` must not read 15. */
const NUMBER = /^(\d*|\d{1,3}(,\d{3})+)(\.\d*)?$/;

/** A number as a person types it. A blank is null, and anything else that is no number is NaN. */
export function typedNumber(text: string): number | null {
  const plain = text.normalize("NFKC").trim();
  if (plain === "") return null;
  return NUMBER.test(plain) ? Number(plain.replaceAll(",", "")) : NaN;
}
