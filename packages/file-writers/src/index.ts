export * from "./building-tables.js";
export * from "./deal-download.js";
export * from "./images.js";
export * from "./land-tables.js";
export * from "./projections.js";
export * from "./shapefile.js";
export * from "./tables.js";
export * from "./zone-tables.js";
