/** Adds or removes a choice. The result follows the order of `all`, so that equal choices make equal requests. */
export function toggled<Value>(
  all: readonly Value[],
  chosen: Value[],
  value: Value,
): Value[] {
  return all.filter((each) => chosen.includes(each) !== (each === value));
}
