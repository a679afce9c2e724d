// npm run build: exports the production entry to dist/ as Hermes bytecode for iOS and Android.
const fs = require("node:fs");
const path = require("node:path");
const { ROOT_DIRECTORY, getNodeProgram } = require("./paths");
const { runScript } = require("./runScript");
const { runProgram } = require("./runSteps");
const { EXPO_ENVIRONMENT } = require("./stack/processDefinitions");

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
const NON_PRODUCT_SOURCE_PATTERN = /^\/?(dev|tests)\/|node_modules\/greentag-dev-/;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, "utf8"));
}

function verifyBundle(platform) {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  if (path.extname(bundlePath) !== ".hbc") {
    throw new Error(`The ${platform} bundle is not Hermes bytecode: ${bundlePath}`);
  }
  const sources = readJson(`${bundlePath}.map`).sources.map((source) =>
    source.replace(ROOT_DIRECTORY, ""),
  );
  // Without this, a change in how source maps write paths would disable the next check.
  if (!sources.some((source) => /^\/?App\.js$/.test(source))) {
    throw new Error(`The ${platform} source map does not list App.js at the root`);
  }
  const nonProductSources = sources.filter((source) => NON_PRODUCT_SOURCE_PATTERN.test(source));
  if (nonProductSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${nonProductSources.join(", ")}`);
  }
  const sizeMb = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB of bytecode, ${sources.length} modules, none from dev/`);
}

runScript(async () => {
  // Metro's cache does not notice a changed EXPO_PUBLIC_ variable, hence --clear.
  const args = ["export", "--clear", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  if (!runProgram(getNodeProgram("expo"), [...args, ...platformArgs], { env })) {
    throw new Error("expo export failed");
  }
  PLATFORMS.forEach(verifyBundle);
  if (!process.env.EXPO_PUBLIC_API_URL) {
    console.warn("A release needs EXPO_PUBLIC_API_URL, in the environment or in .env.");
  }
});
