import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Each browser draws the map in software, and keeps more than one core busy.
    maxWorkers: "50%",
    testTimeout: 300_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000, interval: 200 } },
    // Node runs the built server as it is. Through Vite, it would get other copies of its libraries than Nest has.
    server: { deps: { external: [/\/dist\//] } },
    projects: [
      {
        extends: true,
        test: {
          name: "app",
          include: ["app/**/*.test.ts"],
          globalSetup: "harness/global-setup.ts",
        },
      },
      {
        extends: true,
        test: {
          name: "real-data",
          include: ["real-data/**/*.test.ts"],
          globalSetup: "real-data/global-setup.ts",
        },
      },
      {
        extends: true,
        test: { name: "upgrade", include: ["upgrade/*.test.ts"] },
      },
    ],
  },
});
