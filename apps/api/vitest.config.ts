import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,test}/**/*.test.ts"],
    // Files share their imports, which take longer than most of their tests.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
