const appConfig = require("../../app.config");

/** Asset paths in the root config are relative to the repository root, two directories up. */
function rebaseAssetPath(key, value) {
  return typeof value === "string" ? value.replace(/^\.\/assets\//, "../../assets/") : value;
}

module.exports = JSON.parse(JSON.stringify(appConfig), rebaseAssetPath);
