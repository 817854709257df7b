export { findLandmarks, type Landmarks } from "./landmarks.js";
export { loadSampleTown } from "./load.js";
