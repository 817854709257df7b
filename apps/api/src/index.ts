export { startApi, type ApiOptions, type RunningApi } from "./server.js";
