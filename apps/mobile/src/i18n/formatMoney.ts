import {
  englishAmount,
  englishShortAmount,
  groupDigits,
  koreanAmount,
  koreanShortAmount,
  shownPerPyeong,
  type DealType,
} from "@piljido/domain";
import type { Language } from "./resources";
import { terms } from "./strings/terms";

const MAN = 10_000;
const EOK = 100_000_000;

/** A deal or a marker. */
interface Priced {
  dealType: DealType;
  priceWon: number;
  monthlyRentWon?: number | null;
}

export function moneyFormats(language: Language) {
  const isKorean = language === "ko";
  const money = isKorean ? koreanAmount : englishAmount;
  const shortMoney = isKorean ? koreanShortAmount : englishShortAmount;

  function priceOf(deal: Priced, amount: (won: number) => string): string {
    if (deal.dealType === "sale") return amount(deal.priceWon);
    const kind = terms[language].dealType[deal.dealType];
    const rent = deal.monthlyRentWon ?? null;
    if (deal.dealType === "jeonse" || rent === null)
      return `${kind} ${amount(deal.priceWon)}`;
    if (!isKorean) return `${amount(deal.priceWon)} + ${amount(rent)}/mo`;
    // The trade quotes both parts in 만 and leaves the unit out.
    const part = (won: number) =>
      won < EOK ? groupDigits(won / MAN) : amount(won).replace(/만$/, "");
    return `${kind} ${part(deal.priceWon)}/${part(rent)}`;
  }

  return {
    /** `12억 5,000만`, `₩1,250,000,000`. */
    money,
    /** `12.5억`, `₩1.25B`. */
    shortMoney,
    /** A gain or loss: `+3억`, `-₩20,000,000`. */
    signedMoney: (won: number) => (won > 0 ? "+" : "") + money(won),
    /** Takes the unrounded figure: `2,185만/평`, `₩21,850,000/pyeong`. */
    perPyeong: (won: number) =>
      `${money(shownPerPyeong(won))}/${isKorean ? "평" : "pyeong"}`,
    /** The same figure, where a label already says "per pyeong". */
    perPyeongAmount: (won: number) => money(shownPerPyeong(won)),
    /** `1,632만/㎡`, `₩16,320,000/m²`. */
    perM2: (won: number) => `${money(won)}/${isKorean ? "㎡" : "m²"}`,
    /** `12억 5,000만`, `전세 4억`, `월세 1,000/65`. */
    dealPrice: (deal: Priced) => priceOf(deal, money),
    shortDealPrice: (deal: Priced) => priceOf(deal, shortMoney),
  };
}
