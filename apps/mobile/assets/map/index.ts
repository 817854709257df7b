// Written by `npm run assets -w dev`.
import bubbleLightPrice from "./bubble-light-price.png";
import bubbleLightFresh from "./bubble-light-fresh.png";
import bubbleLightMuted from "./bubble-light-muted.png";
import bubbleLightStruck from "./bubble-light-struck.png";
import bubbleLightSelection from "./bubble-light-selection.png";
import bubbleLightHighlight from "./bubble-light-highlight.png";
import badgeLightRedevelopment from "./badge-light-redevelopment.png";
import badgeLightReconstruction from "./badge-light-reconstruction.png";
import badgeLightMoaTown from "./badge-light-moaTown.png";
import badgeLightStreetHousing from "./badge-light-streetHousing.png";
import badgeLightRapidIntegrated from "./badge-light-rapidIntegrated.png";
import badgeLightUrbanPublic from "./badge-light-urbanPublic.png";
import bubbleDarkPrice from "./bubble-dark-price.png";
import bubbleDarkFresh from "./bubble-dark-fresh.png";
import bubbleDarkMuted from "./bubble-dark-muted.png";
import bubbleDarkStruck from "./bubble-dark-struck.png";
import bubbleDarkSelection from "./bubble-dark-selection.png";
import bubbleDarkHighlight from "./bubble-dark-highlight.png";
import badgeDarkRedevelopment from "./badge-dark-redevelopment.png";
import badgeDarkReconstruction from "./badge-dark-reconstruction.png";
import badgeDarkMoaTown from "./badge-dark-moaTown.png";
import badgeDarkStreetHousing from "./badge-dark-streetHousing.png";
import badgeDarkRapidIntegrated from "./badge-dark-rapidIntegrated.png";
import badgeDarkUrbanPublic from "./badge-dark-urbanPublic.png";
import themeMedical from "./theme-medical.png";
import themeAcademy from "./theme-academy.png";
import themeProfessional from "./theme-professional.png";
import themeFood from "./theme-food.png";
import themeLodging from "./theme-lodging.png";
import themeSmallUnderConstruction from "./theme-smallUnderConstruction.png";
import themeEntertainment from "./theme-entertainment.png";
import themeRent from "./theme-rent.png";
import station from "./station.png";
import hatch from "./hatch.png";

export const STRETCHED_SPRITES = {
  "bubble-light-price": bubbleLightPrice,
  "bubble-light-fresh": bubbleLightFresh,
  "bubble-light-muted": bubbleLightMuted,
  "bubble-light-struck": bubbleLightStruck,
  "bubble-light-selection": bubbleLightSelection,
  "bubble-light-highlight": bubbleLightHighlight,
  "badge-light-redevelopment": badgeLightRedevelopment,
  "badge-light-reconstruction": badgeLightReconstruction,
  "badge-light-moaTown": badgeLightMoaTown,
  "badge-light-streetHousing": badgeLightStreetHousing,
  "badge-light-rapidIntegrated": badgeLightRapidIntegrated,
  "badge-light-urbanPublic": badgeLightUrbanPublic,
  "bubble-dark-price": bubbleDarkPrice,
  "bubble-dark-fresh": bubbleDarkFresh,
  "bubble-dark-muted": bubbleDarkMuted,
  "bubble-dark-struck": bubbleDarkStruck,
  "bubble-dark-selection": bubbleDarkSelection,
  "bubble-dark-highlight": bubbleDarkHighlight,
  "badge-dark-redevelopment": badgeDarkRedevelopment,
  "badge-dark-reconstruction": badgeDarkReconstruction,
  "badge-dark-moaTown": badgeDarkMoaTown,
  "badge-dark-streetHousing": badgeDarkStreetHousing,
  "badge-dark-rapidIntegrated": badgeDarkRapidIntegrated,
  "badge-dark-urbanPublic": badgeDarkUrbanPublic,
};

export const FIXED_SPRITES = {
  "theme-medical": themeMedical,
  "theme-academy": themeAcademy,
  "theme-professional": themeProfessional,
  "theme-food": themeFood,
  "theme-lodging": themeLodging,
  "theme-smallUnderConstruction": themeSmallUnderConstruction,
  "theme-entertainment": themeEntertainment,
  "theme-rent": themeRent,
  station: station,
  hatch: hatch,
};
