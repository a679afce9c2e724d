const fs = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache");

/** Returns the path of a program in the server's virtual environment. Throws if it is absent. */
function getPythonProgram(name) {
  const programPath = path.join(SERVER_DIRECTORY, ".venv", "bin", name);
  if (!fs.existsSync(programPath)) {
    throw new Error(`server/.venv lacks ${name}; install the server's packages as README.md says.`);
  }
  return programPath;
}

function getNodeProgram(name) {
  return path.join(ROOT_DIRECTORY, "node_modules", ".bin", name);
}

module.exports = {
  CACHE_DIRECTORY,
  DEV_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  getNodeProgram,
  getPythonProgram,
};
