import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

/** Each folder under `root` may import only those after it in `layers`. */
const oneWay = (root, layers) => [
  ...layers.map((layer, index) => ({
    files: [`${root}/${layer}/**/*.{ts,tsx}`],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^(\\.\\./)+(${["app", "server", ...layers.slice(0, index)].join("|")})(/|$)`,
              message: `${layer}/ may import only ${layers.slice(index + 1).join(", ") || "itself"}.`,
            },
          ],
        },
      ],
    },
  })),
  {
    files: [`${root}/*/**/*.{ts,tsx}`],
    ignores: layers.map((layer) => `${root}/${layer}/**`),
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Program", message: "Give this folder its place in eslint.config.js." },
      ],
    },
  },
];

// prettier-ignore
const SERVER_LAYERS = [
  "demo", "cli", "jobs", "api",
  // The subjects.
  "imports", "export", "restore", "deletion", "insights", "week", "monitoring", "load", "wellness", "push",
  "flags", "magicLink", "mail", "auth", "teams", "live",
  "access", "http", "context", "db", "settings",
];

// prettier-ignore
const APP_LAYERS = [
  "navigators", "pages", "components", "themes", "locales", "state",
  "sync", "api", "device", "storage", "helpers",
];

export default defineConfig(
  globalIgnores(["**/dist", "app/android", "app/ios", "app/vendor"]),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["{app,domain,server}/src/**/*.{ts,tsx}", "app/web/*.ts"],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-non-null-assertion": "error",
      // Fastify's plugins and hooks are async by contract, whether or not they wait for anything.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: ["app/src/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXElement:not([openingElement.name.name=/^(Text|Words)$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
          message: "A phone draws no text outside <Text>, not even a space, though a browser does.",
        },
      ],
    },
  },
  oneWay("server/src", SERVER_LAYERS),
  oneWay("app/src", APP_LAYERS),
  {
    files: ["domain/src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^node:|/(app|server)/", message: "domain/ is pure." }] },
      ],
      "no-restricted-properties": ["error", { object: "Date", property: "now" }],
    },
  },
  {
    files: ["app/src/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["app/*.js", "app/test/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
