export * from "./projections.js";
export * from "./shapefile.js";
export * from "./tables.js";
