import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

// Each list runs from the top layer to the bottom. A layer may import only from those after it.
const LAYERS = {
  "backend/src": [
    "cli",
    "demo",
    "server.ts",
    "controller",
    "service",
    "security",
    "repository",
    "db",
    "config",
    "utils",
  ],
  "frontend/src": [
    "App.tsx",
    "navigation",
    "components",
    "hooks",
    "context",
    "api",
    "device",
    "theme",
    "utils",
    "constants",
  ],
  ".": ["frontend/src", "backend/src", "contract/src"],
};

const zones = [
  ...Object.entries(LAYERS).flatMap(([root, layers]) =>
    layers.slice(1).map((layer, index) => ({
      target: `${root}/${layer}`,
      from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
      message: "Imports point down the layers, never up.",
    })),
  ),
  {
    target: "frontend/src",
    from: "backend",
    message: "What both sides need belongs in contract/.",
  },
];

const TESTS = ["*/test/**", "e2e/**", "testkit/**"];

export default defineConfig(
  globalIgnores([
    "dist",
    "data",
    "**/.expo",
    "e2e/test-results",
    "frontend/android",
    "frontend/ios",
  ]),
  expo,
  typescript.configs.recommended,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
    },
    rules: {
      // tsc checks this, in a fraction of the time.
      "import/namespace": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "@typescript-eslint/array-type": "off",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["frontend/src/**"],
    ignores: ["frontend/src/theme/colors.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[\\da-f]{3,8}$|rgba?\\()/i]",
          message: "Colours come from useColors.",
        },
      ],
    },
  },
  {
    // Jest's mocks are loaded with require, and Playwright finds a fixture's needs in its {} pattern.
    files: [...TESTS, "**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
    rules: {
      "@typescript-eslint/no-require-imports": "off",
      "no-empty-pattern": "off",
    },
  },
);
