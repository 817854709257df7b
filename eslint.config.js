import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];
const UNTYPED = [...TESTS, "**/*.{js,cjs,mjs}", "**/vitest.config.{ts,mts}"];

const TOOLING = {
  regex:
    "^(@piljido/(dev|e2e|bench|file-writers)|maplibre-gl)|^(\\.\\.?/)+(dev|e2e|bench|test)/",
  message: "Shipped source never imports development or test code.",
};
const APPS = {
  regex: "^@piljido/(api|loader|mobile)|/apps/",
  message: "Apps import packages, never each other.",
};
const MAPBOX = {
  regex: "^@rnmapbox/maps",
  message: "Only the phone's adapters reach Mapbox.",
};
const SERVER = {
  regex: "^(node:|pg$|@piljido/database)",
  message: "This code also runs on the phone.",
};

function forbidImports(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "apps/mobile/{android,ios}",
  ]),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // Stores and contexts hand out closures, which this rule takes for methods.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}", "dev/**/*.tsx"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  forbidImports(["apps/*/src/**", "packages/*/src/**"], [TOOLING, APPS]),
  forbidImports(
    ["apps/mobile/App.tsx", "apps/mobile/src/**", "packages/domain/src/**"],
    [TOOLING, APPS, SERVER, MAPBOX],
  ),
  forbidImports(
    ["apps/mobile/index.ts", "apps/mobile/src/phone/**"],
    [TOOLING, APPS, SERVER],
  ),
  {
    files: UNTYPED,
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
