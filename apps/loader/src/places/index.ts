import type { Subject } from "../pipeline/step.js";
import { deriveBoundaries, linkBoundaries } from "./boundaries.js";
import { boundaries } from "./datasets/boundaries.js";
import { elevationModel } from "./datasets/elevation-model.js";
import { nationalStations } from "./datasets/national-stations.js";
import { seoulStations } from "./datasets/seoul-stations.js";
import { streetPhoto } from "./datasets/street-photo.js";
import { linkSlopes } from "./link-slopes.js";
import { linkStreetImages } from "./link-street-images.js";
import { BOUNDARIES, SLOPE_TILES, STATIONS, STREET_IMAGES } from "./stages.js";
import { linkStations } from "./stations.js";

export const places: Subject = {
  datasets: [
    seoulStations,
    nationalStations,
    boundaries,
    elevationModel,
    streetPhoto,
  ],
  stages: [STATIONS, BOUNDARIES, SLOPE_TILES, STREET_IMAGES],
  link: [linkStations, linkBoundaries, linkSlopes, linkStreetImages],
  derive: [deriveBoundaries],
};
