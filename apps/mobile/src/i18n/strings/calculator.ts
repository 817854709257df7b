import { defineStrings } from "../defineStrings";

export const calculator = defineStrings({
  en: {
    title: "Cost calculator",
    inputs: "Your figures",
    results: "What it comes to",
    moneyUnit: "million won",
    field: {
      priceWon: "Purchase price",
      appraisalWon: "Appraisal",
      ratePct: "Proportional rate",
      memberPriceWon: "Member price of the new flat",
      depositWon: "Deposit or loan taken over",
    },
    source: {
      typed: "Your figure",
      sale: "This lot's sale on {{date}}",
      median: "This zone's typical price",
      estimate: "Reference estimate, tested on sale prices",
      appraised:
        "Appraised as of {{date}}. Ask the seller for the association's notice.",
      jeonse: "Jeonse of the same size on {{date}}",
      noDeposit: "Assumes no tenant and no loan",
    },
    ask: {
      priceWon: "Enter the asking price.",
      appraisalWon: "Not disclosed. The seller or the association may have it.",
      ratePct: "The association publishes it with its plan.",
      memberPriceWon:
        "Not disclosed. Ask the association for the size you want.",
      depositWon: "Enter 0 if there is none.",
    },
    pickParcel: "Take an estimate from this zone's parcels",
    parcelFailed:
      "This lot could not be loaded, so its sales and approval date were not checked.",
    problem: {
      amount: "Enter a number from 0 to {{max, grouped}}",
      deposit: "Must not be more than the purchase price",
    },
    result: {
      entitlementWon: "Entitlement value",
      premiumWon: "Premium",
      contributionWon: "Contribution",
      cashNeededWon: "Cash needed now",
      totalWon: "Total cost",
    },
    formula: {
      entitlementWon: "Appraisal × proportional rate",
      premiumWon: "Price − entitlement value",
      contributionWon: "Member price − entitlement value",
      cashNeededWon: "Price − deposit or loan",
      totalWon: "Price + contribution",
    },
    refund: "{{amount}} refund",
    needsInput: "Needs more figures",
    beforeTax:
      "Tax, fees and interest are not included. The rate and the member price can change until the project ends.",
    halted: "This project is not under way, so a new flat may never come.",
    permit:
      "A land transaction permit may require you to live in the home, and so rule out taking over a tenant.",
    flat: "Will I get a flat?",
    cutoff: {
      laterTitle: "A building here may be newer than the rights cut-off",
      approved: "Approved {{date}}",
      published: "Cut-off {{date}}",
      assumed: "Cut-off not disclosed; normally {{date}} or earlier",
      unknown: "Cut-off not disclosed",
      unchecked: "This lot's approval date could not be checked",
      title: "Check the rights cut-off date",
      body: "Units built, split off or converted after the cut-off may be paid out in cash instead of earning a flat.",
    },
    noVerdict:
      "Whether you get a flat also depends on the seller, your household and the association's rules. Confirm it with the association before you sign.",
  },
  ko: {
    title: "투자금 계산기",
    inputs: "금액 입력",
    results: "계산 결과",
    moneyUnit: "만원",
    field: {
      priceWon: "매매가",
      appraisalWon: "감정평가액",
      ratePct: "비례율",
      memberPriceWon: "조합원 분양가",
      depositWon: "승계할 보증금·대출",
    },
    source: {
      typed: "직접 입력",
      sale: "이 필지의 {{date}} 매매",
      median: "이 구역 매매가",
      estimate: "실거래가로 검증한 참고용 추정치",
      appraised:
        "{{date}} 기준으로 평가돼요. 매도인이 받은 통지서를 확인해 보세요.",
      jeonse: "같은 면적의 {{date}} 전세",
      noDeposit: "세입자와 대출이 없다고 가정",
    },
    ask: {
      priceWon: "매물의 호가를 입력해 주세요.",
      appraisalWon: "미공개. 매도인이나 조합에 확인해 보세요.",
      ratePct: "조합의 사업 계획에서 확인할 수 있어요.",
      memberPriceWon: "미공개. 원하는 평형의 금액을 조합에 확인해 보세요.",
      depositWon: "없으면 0을 입력해 주세요.",
    },
    pickParcel: "필지별 추정치에서 가져오기",
    parcelFailed:
      "필지 정보를 불러오지 못해 실거래와 사용승인일은 확인하지 못했어요.",
    problem: {
      amount: "0부터 {{max, grouped}}까지의 숫자로 입력해 주세요",
      deposit: "매매가보다 클 수 없어요",
    },
    result: {
      entitlementWon: "권리가액",
      premiumWon: "프리미엄",
      contributionWon: "분담금",
      cashNeededWon: "초기 투자금",
      totalWon: "총 투자금",
    },
    formula: {
      entitlementWon: "감정평가액 × 비례율",
      premiumWon: "매매가 − 권리가액",
      contributionWon: "조합원 분양가 − 권리가액",
      cashNeededWon: "매매가 − 보증금·대출",
      totalWon: "매매가 + 분담금",
    },
    refund: "{{amount}} 환급",
    needsInput: "입력 필요",
    beforeTax:
      "세금, 수수료, 이자는 포함하지 않았어요. 비례율과 조합원 분양가는 사업이 끝날 때까지 바뀔 수 있어요.",
    halted: "진행 중인 사업이 아니어서 새 아파트를 받지 못할 수 있어요.",
    permit:
      "토지거래허가 대상이면 실거주해야 해서 보증금을 승계하지 못할 수 있어요.",
    flat: "입주권을 받을 수 있을까요?",
    cutoff: {
      laterTitle: "권리산정기준일 뒤에 지은 건물일 수 있어요",
      approved: "사용승인 {{date}}",
      published: "기준일 {{date}}",
      assumed: "기준일 미공개, 보통 {{date}} 또는 그 이전",
      unknown: "기준일 미공개",
      unchecked: "이 필지의 사용승인일은 확인하지 못함",
      title: "권리산정기준일을 확인하세요",
      body: "기준일 뒤에 신축·분할·전환한 세대는 입주권 없이 현금청산될 수 있어요.",
    },
    noVerdict:
      "입주권은 매도인과 매수인 세대의 사정, 조합 정관에 따라서도 달라져요. 계약 전에 조합에 꼭 확인하세요.",
  },
});
