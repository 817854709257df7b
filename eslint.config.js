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

const SHIPPED = [TOOLING, APPS];
const ON_THE_PHONE = [...SHIPPED, SERVER, MAPBOX];

function forbidImports(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

/** Bottom to top. A folder imports only from its own layer and those below. */
const MOBILE_LAYERS = [
  ["utils"],
  ["storage", "offline", "stores", "i18n", "theme"],
  ["api"],
  ["hooks", "map"],
  ["components", "export", "navigation"],
  ["screens"],
  ["phone"],
];
const API_LAYERS = [["infra", "common"], ["modules"]];
const LOADER_LAYERS = [
  ["files", "values"],
  ["reading", "sql", "audit"],
  ["regions", "land", "buildings"],
  ["deals", "places"],
  ["placement", "markers", "zones", "cases", "search"],
  ["pipeline"],
  ["sync"],
  ["commands"],
];

function layered(root, layers, patterns) {
  return layers.slice(0, -1).flatMap((folders, level) => {
    const above = layers.slice(level + 1).flat();
    return [1, 2, 3].map((depth) =>
      forbidImports(
        folders.map((folder) => `${root}/${folder}${"/*".repeat(depth)}`),
        [
          ...patterns,
          {
            // pipeline/step.ts is the contract that the loader's subjects implement.
            regex: `^(\\.\\./){${depth}}(${above.join("|")})(/(?!step\\.js)|$)`,
            message: "Imports point down the layers of eslint.config.js.",
          },
        ],
      ),
    );
  });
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
  forbidImports(["apps/*/src/**", "packages/*/src/**"], SHIPPED),
  layered("apps/api/src", API_LAYERS, SHIPPED),
  layered("apps/loader/src", LOADER_LAYERS, SHIPPED),
  forbidImports(
    ["apps/mobile/App.tsx", "apps/mobile/src/**", "packages/domain/src/**"],
    ON_THE_PHONE,
  ),
  layered("apps/mobile/src", MOBILE_LAYERS, ON_THE_PHONE),
  // The navigator lists the screens, so it alone stands above them.
  forbidImports(["apps/mobile/src/navigation/AppNavigator.tsx"], ON_THE_PHONE),
  forbidImports(
    ["apps/mobile/index.ts", "apps/mobile/src/phone/**"],
    [...SHIPPED, SERVER],
  ),
  {
    files: UNTYPED,
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
