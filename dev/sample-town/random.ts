import { createHash } from "node:crypto";
import { randomLcg, randomLogNormal, randomPoisson } from "d3-random";
import { cycle } from "./lists.js";

const SEED = "piljido";

export type Random = ReturnType<typeof randomFor>;

/** Each topic draws from a stream of its own, so a change to one leaves the others as they were. */
export function randomFor(topic: string) {
  const next = randomLcg(
    createHash("md5").update(`${SEED} ${topic}`).digest().readUInt32BE(),
  );
  const between = (low: number, high: number) => low + next() * (high - low);
  const whole = (low: number, high: number) =>
    Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    chance: (probability: number) => next() < probability,
    count: (mean: number) => randomPoisson.source(next)(mean)(),
    /** A factor near 1. */
    wobble: (spread: number) => randomLogNormal.source(next)(0, spread)(),
    pick: <Item>(items: readonly Item[]) =>
      cycle(items, whole(0, items.length - 1)),
  };
}
