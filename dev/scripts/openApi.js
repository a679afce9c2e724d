const { execFileSync } = require("node:child_process");
const path = require("node:path");
const { SERVER_DIRECTORY, getNodeProgram, getPythonProgram } = require("./paths");
const { runProgram } = require("./runSteps");

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, "openapi.json");

/** Returns the OpenAPI document of the server's current routes. */
function renderOpenApi() {
  const args = ["--app", "openapi_app", "openapi", "print"];
  return execFileSync(getPythonProgram("flask"), args, { cwd: SERVER_DIRECTORY, encoding: "utf8" });
}

function runTypeGenerator(...options) {
  const args = ["server/openapi.json", "--output", "api/schema.d.ts", ...options];
  return runProgram(getNodeProgram("openapi-typescript"), args);
}

module.exports = { OPENAPI_PATH, renderOpenApi, runTypeGenerator };
