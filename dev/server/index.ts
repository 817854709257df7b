export { findChromium, launchChromium } from "./chromium.js";
export { exportWeb, serveWeb } from "./web-export.js";
