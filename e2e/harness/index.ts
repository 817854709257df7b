export * from "./api.js";
export * from "./app.js";
export * from "./inspection.js";
export * from "./map.js";
export * from "./town.js";
