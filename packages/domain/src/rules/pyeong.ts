export const M2_PER_PYEONG = 3.3058;

export function toPyeong(areaM2: number): number {
  return areaM2 / M2_PER_PYEONG;
}

/** Unrounded, so that averages lose nothing. */
export function pricePerPyeong(priceWon: number, areaM2: number): number {
  return priceWon / toPyeong(areaM2);
}

/** Cuts a price per pyeong down for display: to 10,000 won, or to three digits under a million. */
export function shownPerPyeong(won: number): number {
  // Division can land a hair under an exact figure, which would cost a whole step.
  const whole = Math.floor(Number(won.toPrecision(13)));
  const step = 10 ** Math.min(4, Math.max(0, String(whole).length - 3));
  return whole - (whole % step);
}
