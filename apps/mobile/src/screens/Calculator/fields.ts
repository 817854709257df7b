import type { CostInputs } from "@piljido/domain";
import type { Language } from "../../i18n";
import { dotted } from "../../i18n/dotted";
import type { Wording } from "../../i18n/wording";
import { typedNumber } from "../../utils/typedNumber";
import type { Prefill } from "./prefill";

export const FIELDS = [
  "priceWon",
  "appraisalWon",
  "ratePct",
  "memberPriceWon",
  "depositWon",
] as const;

/** Amounts are typed in 만원 as the trade quotes them, and in millions in English. */
const WON_PER_UNIT: Record<Language, number> = { ko: 10_000, en: 1_000_000 };
const MAX_WON = 1_000_000_000_000;
const MAX_RATE_PCT = 500;

type Name = keyof CostInputs;
export type Edits = Partial<Record<Name, string>>;

interface Field {
  text: string;
  /** In won or percent; null while blank or wrong. */
  value: number | null;
  suffix: string;
  hint: string;
  error: string | null;
}

/** Each field as it shows: what was typed, or else what is known. */
export function readFields(
  edits: Edits,
  prefill: Prefill,
  language: Language,
  { t, format }: Wording,
) {
  function read(name: Name): Field {
    const isRate = name === "ratePct";
    const unit = isRate ? 1 : WON_PER_UNIT[language];
    const max = isRate ? MAX_RATE_PCT : MAX_WON / unit;
    const start = prefill[name];
    const known = start?.value ?? null;
    const text =
      edits[name] ?? (known === null ? "" : format.number(known / unit, 6));
    const typed = typedNumber(text);
    const blank = {
      text,
      value: null,
      suffix: isRate ? "%" : t("calculator.moneyUnit"),
      hint:
        start && known === null ? start.source : t(`calculator.ask.${name}`),
      error: null,
    };
    if (typed === null) return blank;
    if (Number.isNaN(typed) || typed > max)
      return { ...blank, error: t("calculator.problem.amount", { max }) };
    const value = isRate ? typed : Math.round(typed * unit);
    const source =
      edits[name] === undefined ? start?.source : t("calculator.source.typed");
    return {
      ...blank,
      value,
      hint: dotted(!isRate && format.money(value), source),
    };
  }

  const priceWon = read("priceWon");
  const deposit = read("depositWon");
  const exceedsPrice = (deposit.value ?? 0) > (priceWon.value ?? Infinity);
  const fields: Record<Name, Field> = {
    priceWon,
    appraisalWon: read("appraisalWon"),
    ratePct: read("ratePct"),
    memberPriceWon: read("memberPriceWon"),
    depositWon: exceedsPrice
      ? { ...deposit, value: null, error: t("calculator.problem.deposit") }
      : deposit,
  };
  const inputs: CostInputs = {
    priceWon: priceWon.value,
    appraisalWon: fields.appraisalWon.value,
    ratePct: fields.ratePct.value,
    memberPriceWon: fields.memberPriceWon.value,
    depositWon: fields.depositWon.value,
  };
  return { fields, inputs };
}
