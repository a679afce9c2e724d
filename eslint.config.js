const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

/** Returns a no-restricted-paths zone: files in targets may not import from sources. */
function createZone(targets, sources) {
  const toPaths = (names) => names.map((name) => `./${name}`);
  return { target: toPaths(targets), from: toPaths(sources) };
}

const VIEW_LAYER = ["components", "navigation", "screens"];
const IO_LAYER = ["api", "database", "gateways"];
const PURE_LAYER = ["constants", "styles", "utils"];
const ENTRY_FILES = ["App.js", "config.js", "index.js"];

const importZones = [
  createZone(
    [...ENTRY_FILES, ...VIEW_LAYER, "hooks", "context", ...IO_LAYER, ...PURE_LAYER],
    ["dev", "tests"],
  ),
  createZone(VIEW_LAYER, [...IO_LAYER, "context/store"]),
  createZone(["components"], ["navigation", "screens"]),
  createZone(["hooks"], [...VIEW_LAYER, ...IO_LAYER]),
  createZone(["context"], [...VIEW_LAYER, "hooks"]),
  createZone(IO_LAYER, [...VIEW_LAYER, "hooks", "context"]),
  createZone(PURE_LAYER, [...VIEW_LAYER, "hooks", "context", ...IO_LAYER]),
];

module.exports = defineConfig([
  {
    ignores: [
      "**/.expo/",
      ".cache/",
      "api/schema.d.ts",
      "coverage/",
      "dist/",
      "screenshots/",
      "server/",
    ],
  },
  expoConfig,
  prettierConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  { files: ["*.config.js", "dev/**", "tests/**"], languageOptions: { globals: globals.node } },
  { files: ["tests/**", "dev/bench/app/**"], languageOptions: { globals: globals.jest } },
]);
