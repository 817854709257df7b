// Written by `npm run assets -w dev`.
import bubbleLightPrice from "./bubble-light-price.png";
import bubbleLightFresh from "./bubble-light-fresh.png";
import bubbleLightMuted from "./bubble-light-muted.png";
import bubbleLightStruck from "./bubble-light-struck.png";
import bubbleLightSelection from "./bubble-light-selection.png";
import bubbleLightHighlight from "./bubble-light-highlight.png";
import bubbleLightRedevelopment from "./bubble-light-redevelopment.png";
import bubbleLightReconstruction from "./bubble-light-reconstruction.png";
import bubbleLightMoaTown from "./bubble-light-moaTown.png";
import bubbleLightStreetHousing from "./bubble-light-streetHousing.png";
import bubbleLightRapidIntegrated from "./bubble-light-rapidIntegrated.png";
import bubbleLightUrbanPublic from "./bubble-light-urbanPublic.png";
import bubbleDarkPrice from "./bubble-dark-price.png";
import bubbleDarkFresh from "./bubble-dark-fresh.png";
import bubbleDarkMuted from "./bubble-dark-muted.png";
import bubbleDarkStruck from "./bubble-dark-struck.png";
import bubbleDarkSelection from "./bubble-dark-selection.png";
import bubbleDarkHighlight from "./bubble-dark-highlight.png";
import bubbleDarkRedevelopment from "./bubble-dark-redevelopment.png";
import bubbleDarkReconstruction from "./bubble-dark-reconstruction.png";
import bubbleDarkMoaTown from "./bubble-dark-moaTown.png";
import bubbleDarkStreetHousing from "./bubble-dark-streetHousing.png";
import bubbleDarkRapidIntegrated from "./bubble-dark-rapidIntegrated.png";
import bubbleDarkUrbanPublic from "./bubble-dark-urbanPublic.png";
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
  "bubble-light-redevelopment": bubbleLightRedevelopment,
  "bubble-light-reconstruction": bubbleLightReconstruction,
  "bubble-light-moaTown": bubbleLightMoaTown,
  "bubble-light-streetHousing": bubbleLightStreetHousing,
  "bubble-light-rapidIntegrated": bubbleLightRapidIntegrated,
  "bubble-light-urbanPublic": bubbleLightUrbanPublic,
  "bubble-dark-price": bubbleDarkPrice,
  "bubble-dark-fresh": bubbleDarkFresh,
  "bubble-dark-muted": bubbleDarkMuted,
  "bubble-dark-struck": bubbleDarkStruck,
  "bubble-dark-selection": bubbleDarkSelection,
  "bubble-dark-highlight": bubbleDarkHighlight,
  "bubble-dark-redevelopment": bubbleDarkRedevelopment,
  "bubble-dark-reconstruction": bubbleDarkReconstruction,
  "bubble-dark-moaTown": bubbleDarkMoaTown,
  "bubble-dark-streetHousing": bubbleDarkStreetHousing,
  "bubble-dark-rapidIntegrated": bubbleDarkRapidIntegrated,
  "bubble-dark-urbanPublic": bubbleDarkUrbanPublic,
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
